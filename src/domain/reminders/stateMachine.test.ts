import { createReminderFixture } from "~/test/fixtures/records";

import { applyLineDone, applyLineReopened, applyReminderEvent, isCompletedByLine } from "./stateMachine";

const DAILY = { repeat: "daily", localTime: "17:00" };

function getTimestamp(time) {
  return `2027-01-13T${time}:00.000Z`;
}

/** Applies an event recorded at 17:01 for the 17:00 occurrence. */
function applyEvent(fields, type) {
  const [occurrenceAtMs, timestampMs, snoozeUntilMs] = ["17:00", "17:01", "17:11"].map(getTimestamp).map(Date.parse);
  return applyReminderEvent(createReminderFixture(fields), { type, occurrenceAtMs, timestampMs, snoozeUntilMs });
}

describe("applyReminderEvent", () => {
  it.each([
    ["scheduled", "reminderFired", "ringing"],
    ["scheduled", "reminderMissed", "dismissed"],
    ["ringing", "reminderCompleted", "completed"],
    ["ringing", "reminderDismissed", "dismissed"],
    ["ringing", "reminderSnoozed", "snoozed"],
    ["snoozed", "reminderFired", "ringing"],
  ])("moves a %s one-off on %s to %s", (state, type, expectedState) => {
    expect(applyEvent({ state }, type).state).toBe(expectedState);
  });

  it.each(["reminderCompleted", "reminderDismissed", "reminderMissed"])("schedules a repeat again on %s", (type) => {
    expect(applyEvent({ ...DAILY, state: "ringing" }, type)).toMatchObject({
      state: "scheduled",
      fireAt: "2027-01-14T17:00:00.000Z",
    });
  });

  it("does not skip the pending occurrence when an earlier one is reported missed", () => {
    const fireAt = "2027-01-14T17:00:00.000Z";

    expect(applyEvent({ ...DAILY, fireAt }, "reminderMissed").fireAt).toBe(fireAt);
  });

  it.each(["completed", "dismissed", "cancelled"])("does not reactivate a %s reminder", (state) => {
    expect(applyEvent({ state }, "reminderFired").state).toBe(state);
  });
});

describe("line changes", () => {
  const SNOOZED = { state: "snoozed", snoozeUntil: getTimestamp("17:10") };

  it("keeps a repeat scheduled when its line is done", () => {
    expect(applyLineDone(createReminderFixture(DAILY)).state).toBe("scheduled");
  });

  it.each([
    [{}, "16:59", "scheduled"],
    [{}, "17:00", "completed"],
    [SNOOZED, "17:09", "snoozed"],
    [SNOOZED, "17:10", "completed"],
    [{ state: "cancelled" }, "16:59", "cancelled"],
  ])("leaves a one-off with %j, done and then reopened at %s, %s", (fields, time, expectedState) => {
    const reminder = applyLineDone(createReminderFixture(fields));

    expect(applyLineReopened(reminder, getTimestamp(time)).state).toBe(expectedState);
  });

  it.each([
    ["ringing", "17:00", true],
    ["snoozed", "17:05", true],
    ["ringing", "16:59", false],
    ["ringing", "17:06", false],
    ["scheduled", "17:01", false],
  ])("isCompletedByLine at 17:05 for a %s reminder with doneAt %s is %s", (state, doneTime, expected) => {
    expect(isCompletedByLine(createReminderFixture({ state }), getTimestamp(doneTime), getTimestamp("17:05"))).toBe(expected);
  });
});
