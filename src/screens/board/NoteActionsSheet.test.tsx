import { screen } from "@testing-library/react-native";

import { createFakeAudio } from "~/test/fakes/FakeAudioPlayback";
import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, WIDGET_ID } from "~/test/support/checklistEditor";
import {
  advanceTime,
  getCardNames,
  getWindowTitle,
  launchApp,
  longPressControl,
  pressControl,
  runAccessibilityAction,
  runAndSettle,
} from "~/test/support/renderApp";

const AUDIO_PATH = "audio/note-1.m4a";

async function openActionsSheet(documentData = createChecklistDocuments()) {
  const app = await launchApp(documentData);
  await longPressControl(/^Groceries/);
  return app;
}

it("opens from the card's accessibility action", async () => {
  await launchApp(createChecklistDocuments());

  await runAccessibilityAction(screen.getByRole("button", { name: /^Groceries/ }), "longpress");

  expect(getWindowTitle()).toBe("Groceries");
});

it("changes the colour of the note and of its widget", async () => {
  const { services } = await openActionsSheet();

  await pressControl("Blue", "radio");

  expect(screen.getByRole("radio", { name: "Blue" })).toBeChecked();
  expect(services.widgets.getView(WIDGET_ID).colour).toBe("blue");
});

it("pins the note and closes", async () => {
  const { services } = await openActionsSheet();

  await pressControl("Pin to home screen");

  expect(services.widgets.getView(1)).toMatchObject({ title: "Groceries", openCount: 3 });
  expect(getWindowTitle()).toBe("Notes");
});

it("explains how to add the widget when the launcher cannot pin", async () => {
  const { services } = await openActionsSheet();
  services.widgets.state.update({ canPin: false });

  await pressControl("Pin to home screen");
  expect(getWindowTitle()).toBe("Add the widget by hand");
  await pressControl("Got it");

  expect(getWindowTitle()).toBe("Notes");
});

describe("Delete", () => {
  const DOCUMENTS_WITH_REMINDER = { ...createChecklistDocuments(["milk"]), reminders: [createReminderFixture()] };

  it("hides the note, cancels its reminder and marks its widget removed before the Undo timeout", async () => {
    const { services } = await openActionsSheet(DOCUMENTS_WITH_REMINDER);

    await pressControl("Delete");

    expect(screen.getByRole("alert")).toHaveTextContent("Note deleted");
    expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
    expect(services.reminderScheduler.state.get().entries).toEqual([]);
    expect(services.widgets.getView(WIDGET_ID).kind).toBe("removed");
  });

  it("restores the note, its reminder and its widget on Undo", async () => {
    const { services } = await openActionsSheet(DOCUMENTS_WITH_REMINDER);
    await pressControl("Delete");
    await advanceTime(4_500);

    await pressControl("Undo");

    expect(getCardNames()).toEqual(["Groceries, milk, 0 of 1 done, has a reminder"]);
    expect(services.reminderScheduler.state.get().entries).toHaveLength(1);
    expect(services.widgets.getView(WIDGET_ID).kind).toBe("checklist");
  });

  it.each([
    ["after 5 s", () => advanceTime(4_600)],
    ["when the app leaves the foreground", ({ lifecycle }) => runAndSettle(() => lifecycle.setActive(false), 0)],
  ])("removes Undo and erases the audio file %s", async (_description, expireUndo) => {
    const { services } = await openActionsSheet({ notes: [createNoteFixture({ title: "Groceries", audioPath: AUDIO_PATH })] });
    services.files.writeContent(AUDIO_PATH, createFakeAudio(5));
    await pressControl("Delete");
    expect(await services.files.hasFile(AUDIO_PATH)).toBe(true);

    await expireUndo(services);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
    expect(await services.files.hasFile(AUDIO_PATH)).toBe(false);
  });
});
