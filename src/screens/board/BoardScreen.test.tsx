import { screen } from "@testing-library/react-native";

import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments } from "~/test/support/checklistEditor";
import { captureText, enterText, getCardNames, launchApp, pressControl } from "~/test/support/renderApp";

const MIXED_DOCUMENTS = {
  notes: [
    createNoteFixture({ id: "text", title: "Plumber", createdAt: "2027-01-01T09:00:00.000Z" }),
    createNoteFixture({ id: "list", title: "Packing", isChecklist: true, createdAt: "2027-01-02T09:00:00.000Z" }),
    createNoteFixture({ id: "voice", title: "Idea", audioPath: "audio/voice.m4a", audioDurationSec: 65 }),
  ],
  reminders: [
    createReminderFixture({ noteId: "text" }),
    createReminderFixture({ id: "reminder-2", osAlarmId: 101, noteId: "list", fireAt: "2027-01-14T09:00:00.000Z" }),
  ],
};

describe("cards", () => {
  it("shows a checklist's first three open lines and its progress as done/total", async () => {
    await launchApp(createChecklistDocuments(["milk", "eggs", "bread", "tea", "rice"], ["eggs"]));

    expect(getCardNames()).toEqual(["Groceries, milk, bread, tea, 1 of 5 done"]);
    expect(screen.getByText("1/5")).toBeOnTheScreen();
    expect(screen.queryByText(/eggs|rice/)).toBeNull();
  });

  it.each([
    ["a b c", { notes: [createNoteFixture({ body: "a\nb\nc\nd" })] }],
    ["Empty note", { notes: [createNoteFixture()] }],
    ["Empty list", createChecklistDocuments([])],
    ["All done", createChecklistDocuments(["milk"], ["milk"])],
    ["Reminder", { notes: [createNoteFixture()], reminders: [createReminderFixture()] }],
    ["Alarm", { notes: [createNoteFixture()], reminders: [createReminderFixture({ strength: "alarm" })] }],
    ["1:05", MIXED_DOCUMENTS],
  ])("shows %j on the card that it describes", async (expectedText, documentData) => {
    await launchApp(documentData);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows only the soonest active reminder of a note and its lines", async () => {
    const reminders = [
      createReminderFixture(),
      createReminderFixture({ id: "sooner", osAlarmId: 101, lineId: "eggs", fireAt: "2027-01-13T15:30:00.000Z" }),
      createReminderFixture({
        id: "past",
        osAlarmId: 102,
        lineId: "milk",
        fireAt: "2027-01-13T09:00:00.000Z",
        state: "dismissed",
      }),
    ];

    await launchApp({ ...createChecklistDocuments(), reminders });

    expect(screen.getByText(/^Today/)).toHaveTextContent("Today 15:30");
  });

  it("keeps the order after the oldest note is edited", async () => {
    await launchApp({ notes: MIXED_DOCUMENTS.notes });

    await pressControl("Plumber");
    await enterText("Title", "Electrician");
    await pressControl("Back");

    expect(getCardNames()).toEqual(["Idea, has a recording", "Packing", "Electrician"]);
  });
});

describe("filters", () => {
  it.each([
    ["All 3", ["Idea, has a recording", "Packing, has a reminder", "Plumber, has a reminder"]],
    ["Lists", ["Packing, has a reminder"]],
    ["Reminders", ["Plumber, has a reminder", "Packing, has a reminder"]],
    ["Voice", ["Idea, has a recording"]],
  ])("%s shows its notes in order", async (filterName, expectedNames) => {
    await launchApp(MIXED_DOCUMENTS);

    await pressControl(filterName, "radio");

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(filterName);
    expect(getCardNames()).toEqual(expectedNames);
  });

  it.each([
    ["Lists", "No lists yet"],
    ["Reminders", "Nothing coming up"],
    ["Voice", "No voice notes yet"],
  ])("%s has its own empty state", async (filterName, expectedHeading) => {
    await launchApp({ notes: [createNoteFixture()] });

    await pressControl(filterName, "radio");

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });

  it("returns to All for a capture, so that the new note is visible", async () => {
    await launchApp({ notes: [createNoteFixture({ title: "Plumber" })] });
    await pressControl("Voice", "radio");

    await captureText("buy stamps");
    await pressControl("Confirm");

    expect(getCardNames()).toEqual(["buy stamps", "Plumber"]);
  });

  it("offers neither filters nor search without notes", async () => {
    await launchApp();

    expect(screen.queryByRole("radio")).toBeNull();
    expect(screen.queryByRole("button", { name: "Search" })).toBeNull();
  });
});
