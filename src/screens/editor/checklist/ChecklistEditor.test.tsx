import { screen } from "@testing-library/react-native";

import { createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, getLineGroups, NOTE_URL } from "~/test/support/checklistEditor";
import { getTopWindow, getWindowTitle, launchApp, pressControl, runAccessibilityAction } from "~/test/support/renderApp";

const DOCUMENTS = createChecklistDocuments(["milk", "eggs", "bread", "tea"], ["milk", "bread"]);

describe("Done group", () => {
  it("lists the latest done line last, and updates the count", async () => {
    await launchApp(DOCUMENTS, NOTE_URL);

    await pressControl("eggs", "checkbox");

    expect(getLineGroups()).toEqual({ open: ["tea"], done: ["milk", "bread", "eggs"] });
    expect(screen.getByText("1 left · 3 done")).toBeOnTheScreen();
  });

  it.each([
    ["checkbox", "milk"],
    ["button", "Untick milk"],
  ])("returns a line to the end of Open from the %s %j", async (role, name) => {
    await launchApp(DOCUMENTS, NOTE_URL);

    await pressControl(name, role);

    expect(getLineGroups()).toEqual({ open: ["eggs", "tea", "milk"], done: ["bread"] });
  });

  it("collapses and expands", async () => {
    await launchApp(DOCUMENTS, NOTE_URL);

    await pressControl("Done (2)");
    expect(screen.getByRole("button", { name: "Done (2)" })).toBeCollapsed();
    expect(getLineGroups().done).toEqual([]);
    await pressControl("Done (2)");

    expect(getLineGroups().done).toEqual(["milk", "bread"]);
  });

  it("reopens every line at its earlier position on Untick all, with Undo", async () => {
    await launchApp(DOCUMENTS, NOTE_URL);

    await pressControl("Untick all");
    expect(getLineGroups()).toEqual({ open: ["milk", "eggs", "bread", "tea"], done: [] });
    expect(screen.getByRole("alert")).toHaveTextContent("2 lines unticked");
    await pressControl("Undo");

    expect(getLineGroups()).toEqual({ open: ["eggs", "tea"], done: ["milk", "bread"] });
  });
});

describe("Delete done lines", () => {
  async function deleteDoneLines() {
    await pressControl("More options");
    await pressControl("Delete done lines");
  }

  it("empties the Done group, with Undo", async () => {
    await launchApp(DOCUMENTS, NOTE_URL);

    await deleteDoneLines();
    expect(getLineGroups()).toEqual({ open: ["eggs", "tea"], done: [] });
    expect(screen.getByRole("alert")).toHaveTextContent("2 lines deleted");
    await pressControl("Undo");

    expect(getLineGroups().done).toEqual(["milk", "bread"]);
  });

  it("says why it keeps a line that has a repeating reminder", async () => {
    const reminders = [createReminderFixture({ lineId: "pill", repeat: "daily", localTime: "17:00" })];
    await launchApp({ ...createChecklistDocuments(["pill"]), reminders }, NOTE_URL);
    await pressControl("pill", "checkbox");

    await deleteDoneLines();

    expect(getLineGroups().done).toEqual(["pill"]);
    expect(screen.getByRole("alert")).toHaveTextContent("Lines with a repeating reminder are kept");
  });

  it("is absent without a done line", async () => {
    await launchApp(createChecklistDocuments(), NOTE_URL);

    await pressControl("More options");

    expect(screen.queryByRole("button", { name: "Delete done lines" })).toBeNull();
  });
});

describe("accessibility actions", () => {
  it.each([
    ["moveUp", "eggs", ["eggs", "milk", "bread"]],
    ["moveDown", "eggs", ["milk", "bread", "eggs"]],
    ["moveUp", "milk", ["milk", "eggs", "bread"]],
    ["moveDown", "bread", ["milk", "eggs", "bread"]],
    ["delete", "eggs", ["milk", "bread"]],
  ])("%s on %j gives %j", async (actionName, text, expectedLines) => {
    await launchApp(createChecklistDocuments(), NOTE_URL);

    await runAccessibilityAction(screen.getByRole("button", { name: `Edit ${text}` }), actionName);

    expect(getLineGroups().open).toEqual(expectedLines);
  });

  it("remind opens the reminder sheet for the line", async () => {
    await launchApp(createChecklistDocuments(), NOTE_URL);

    await runAccessibilityAction(screen.getByRole("button", { name: "Edit eggs" }), "remind");

    expect(getWindowTitle()).toBe("Remind me");
    expect(getTopWindow().getByText("eggs")).toBeOnTheScreen();
  });

  it("offers no move for a done line", async () => {
    await launchApp(DOCUMENTS, NOTE_URL);

    const { accessibilityActions } = screen.getByRole("button", { name: "Untick milk" }).props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual(["Remind me about this line", "Delete line"]);
  });
});
