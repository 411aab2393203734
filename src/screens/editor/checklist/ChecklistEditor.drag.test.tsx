import { fireEvent, screen } from "@testing-library/react-native";
import { Gesture, State } from "react-native-gesture-handler";

import { createChecklistDocuments, getLineGroups, NOTE_URL, WIDGET_ID } from "~/test/support/checklistEditor";
import { fireAndSettle, getControlNames, launchApp, runAndSettle } from "~/test/support/renderApp";

const ROW_HEIGHT = 48;

afterEach(() => jest.restoreAllMocks());

function getListCell(element) {
  return element.props.onLayout ? element : getListCell(element.parent);
}

/** Opens a checklist with measured rows, and returns functions that send touches to the list's own pan gesture. */
async function openChecklist(doneTexts = []) {
  const createPanGesture = jest.spyOn(Gesture, "Pan");
  const { services } = await launchApp(createChecklistDocuments(["milk", "eggs", "bread", "tea"], doneTexts), NOTE_URL);
  const rows = screen.getAllByRole("button", { name: /^(Edit |Add a line|Done \(|Untick (?!all))/ });
  for (const [index, row] of rows.entries()) {
    await fireEvent(getListCell(row), "layout", {
      nativeEvent: { layout: { x: 0, y: index * ROW_HEIGHT, width: 360, height: ROW_HEIGHT } },
    });
  }

  function sendPanEvent(callbackName, state, translationY) {
    const { handlers } = createPanGesture.mock.results.at(-1).value;
    return runAndSettle(() => handlers[callbackName]({ state, translationY, y: 0, absoluteY: 0, velocityY: 0 }));
  }

  async function dragLine(text, rowOffset) {
    await sendPanEvent("onBegin", State.BEGAN, 0);
    await fireAndSettle(screen.getByRole("button", { name: `Reorder ${text}` }), "pressIn");
    await sendPanEvent("onUpdate", State.ACTIVE, 0);
    // The list moves the drop index by one row for each event.
    for (let step = 1; step <= Math.abs(rowOffset); step += 1) {
      await sendPanEvent("onUpdate", State.ACTIVE, Math.sign(rowOffset) * (step + 0.1) * ROW_HEIGHT);
    }
  }

  return { widgets: services.widgets, dragLine, dropLine: () => sendPanEvent("onFinalize", State.END, 0) };
}

it.each([
  ["milk", 2, ["eggs", "bread", "milk", "tea"]],
  ["tea", -3, ["tea", "milk", "eggs", "bread"]],
])("moves %j by %i rows", async (text, rowOffset, expectedLines) => {
  const { dragLine, dropLine } = await openChecklist();

  await dragLine(text, rowOffset);
  await dropLine();

  expect(getLineGroups().open).toEqual(expectedLines);
});

it("moves a line that is dropped in the Done group to the end of Open", async () => {
  const { dragLine, dropLine } = await openChecklist(["tea"]);

  await dragLine("milk", 5);
  await dropLine();

  expect(getLineGroups()).toEqual({ open: ["eggs", "bread", "milk"], done: ["tea"] });
});

it("freezes the row order against a widget event until the drop, and moves the dragged line", async () => {
  const { widgets, dragLine, dropLine } = await openChecklist();
  await dragLine("eggs", 1);

  await runAndSettle(() => widgets.tapRow(WIDGET_ID, 0));
  expect(getControlNames("checkbox")).toEqual(["milk", "eggs", "bread", "tea"]);
  await dropLine();

  expect(getLineGroups()).toEqual({ open: ["bread", "eggs", "tea"], done: ["milk"] });
});

it("unfreezes the row order after a drop at the starting index", async () => {
  const { widgets, dragLine, dropLine } = await openChecklist();
  await dragLine("eggs", 0);
  await runAndSettle(() => widgets.tapRow(WIDGET_ID, 0));

  await dropLine();

  expect(getControlNames("checkbox")).toEqual(["eggs", "bread", "tea", "milk"]);
});
