import { createLineFixture, createNoteFixture, createReminderFixture, TEST_START_TIME } from "~/test/fixtures/records";

import { restoreReminders } from "./restoreReminders";

const PAST = "2027-01-13T13:55:00.000Z";
const FUTURE = "2027-01-13T14:05:00.000Z";
const DAILY = { repeat: "daily", localTime: "08:00", fireAt: "2027-01-11T08:00:00.000Z" };

function restoreChecklist(reminderFields, lines = []) {
  const bundle = {
    note: createNoteFixture({ isChecklist: true }),
    lines,
    reminders: reminderFields.map(createReminderFixture),
  };
  return restoreReminders(bundle, new Date(TEST_START_TIME));
}

it.each([
  ["keeps a future one-off", { fireAt: FUTURE }, { state: "scheduled", fireAt: FUTURE }],
  ["dismisses a past one-off", { fireAt: PAST }, { state: "dismissed" }],
  ["dismisses a ringing one-off", { fireAt: PAST, state: "ringing" }, { state: "dismissed" }],
  [
    "keeps a pending snooze",
    { fireAt: PAST, state: "snoozed", snoozeUntil: FUTURE },
    { state: "snoozed", snoozeUntil: FUTURE },
  ],
  ["dismisses an elapsed snooze", { fireAt: PAST, state: "snoozed", snoozeUntil: PAST }, { state: "dismissed" }],
  ["does not reactivate a completed one-off", { fireAt: FUTURE, state: "completed" }, { state: "completed" }],
  ["advances a repeat", { ...DAILY, state: "ringing" }, { state: "scheduled", fireAt: "2027-01-14T08:00:00.000Z" }],
  ["keeps a repeat's later start", { ...DAILY, fireAt: "2027-02-01T08:00:00.000Z" }, { fireAt: "2027-02-01T08:00:00.000Z" }],
  ["dismisses a weekly repeat with no weekday", { ...DAILY, repeat: "weekly" }, { state: "dismissed" }],
])("%s", (_description, fields, expectedFields) => {
  expect(restoreChecklist([fields]).reminders).toMatchObject([expectedFields]);
});

it("reopens a line whose repeat was due since the backup", () => {
  const { lines } = restoreChecklist([{ ...DAILY, lineId: "line-1" }], [createLineFixture({ done: true })]);

  expect(lines).toMatchObject([{ done: false, doneAt: null }]);
});

it("drops a reminder whose line does not exist", () => {
  expect(restoreChecklist([{ lineId: "unknown" }]).reminders).toEqual([]);
});

it("keeps one reminder for each target", () => {
  expect(restoreChecklist([{ id: "first" }, { id: "second" }]).reminders).toMatchObject([{ id: "second" }]);
});
