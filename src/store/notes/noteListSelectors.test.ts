import { selectNoteReminders } from "@/store/reminders/reminderSelectors";
import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { NOTE_ID, startDevice } from "~/test/support/TestDevice";

import { selectFilteredNoteIds, selectMatchingNoteIds } from "./noteListSelectors";
import { selectChecklistByTitle, selectNote } from "./noteSelectors";

let state;

beforeAll(async () => {
  ({ state } = await startDevice({
    notes: [
      createNoteFixture({ title: "Café list", isChecklist: true }),
      createNoteFixture({ id: "text", title: "Recipe", body: "Warm the milk" }),
      createNoteFixture({ id: "voice", audioPath: "audio/voice.m4a" }),
    ],
    reminders: [
      createReminderFixture({ id: "third", fireAt: "2027-01-13T19:00:00.000Z" }),
      createReminderFixture({ id: "second", noteId: "text", osAlarmId: 101, fireAt: "2027-01-13T18:00:00.000Z" }),
      createReminderFixture({ id: "first", lineId: "milk", osAlarmId: 102 }),
    ],
  }));
});

it.each([
  ["all", ["voice", "text", NOTE_ID]],
  ["lists", [NOTE_ID]],
  ["voice", ["voice"]],
  ["reminders", [NOTE_ID, "text"]],
])("selects the notes of filter %s in order", (filter, expectedIds) => {
  expect(selectFilteredNoteIds(state, filter)).toEqual(expectedIds);
});

it("searches bodies and lines, newest note first", () => {
  expect(selectMatchingNoteIds(state, ["milk"])).toEqual(["text", NOTE_ID]);
});

it("orders a note's reminders soonest first", () => {
  expect(selectNoteReminders(state, NOTE_ID).map(({ id }) => id)).toEqual(["first", "third"]);
});

it.each([
  [" CAFE list", NOTE_ID],
  ["Recipe", undefined],
  ["", undefined],
])("resolves checklist title %j to %s", (title, expectedId) => {
  expect(selectChecklistByTitle(state, title)?.id).toBe(expectedId);
});

it("finds no note for an inherited property name", () => {
  expect(selectNote(state, "constructor")).toBeUndefined();
});
