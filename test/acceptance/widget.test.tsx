import { screen } from "@testing-library/react-native";

import { getLineGroups } from "~/test/support/checklistEditor";
import { captureText, getCardNames, launchApp, longPressControl, pressControl, runAndSettle } from "~/test/support/renderApp";

// Kotlin draws the widget, so these tests assert the rows, counts and Undo row that it is given to draw.

async function pinChecklist() {
  const { services } = await launchApp();
  await captureText("checklist: milk, eggs and bread");
  await pressControl("Confirm");
  await longPressControl(/^milk/);
  await pressControl("Pin to home screen");
  return { widgets: services.widgets, widgetId: services.widgets.state.get().widgetIds[0] };
}

it("acceptance 4: a line marked done on the widget moves to the bottom, and Undo within 5 s restores it", async () => {
  const { widgets, widgetId } = await pinChecklist();

  await runAndSettle(() => widgets.tapRow(widgetId, 0), 4_900);
  expect(widgets.getView(widgetId)).toMatchObject({
    rows: [{ text: "eggs" }, { text: "bread" }, { text: "milk", done: true }],
    openCount: 2,
    doneCount: 1,
    pendingUndo: { row: { text: "milk" } },
  });
  await runAndSettle(() => widgets.tapUndo(widgetId));

  expect(widgets.getView(widgetId)).toMatchObject({
    rows: [{ text: "milk", done: false }, { text: "eggs" }, { text: "bread" }],
    openCount: 3,
    doneCount: 0,
    pendingUndo: null,
  });
  expect(getCardNames()).toEqual(["milk, eggs, bread, 0 of 3 done"]);
});

it("acceptance 5: after 6 s the widget has no Undo row, and the app shows the line in Done", async () => {
  const { widgets, widgetId } = await pinChecklist();

  await runAndSettle(() => widgets.tapRow(widgetId, 0), 6_000);
  await pressControl(/^eggs/);

  expect(widgets.getView(widgetId).pendingUndo).toBeNull();
  expect(screen.getByRole("button", { name: "Done (1)" })).toBeOnTheScreen();
  expect(getLineGroups()).toEqual({ open: ["eggs", "bread"], done: ["milk"] });
});
