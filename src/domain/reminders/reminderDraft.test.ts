import { createDraftFixture } from "~/test/fixtures/drafts";
import { createReminderFixture } from "~/test/fixtures/records";

import {
  createDefaultDraft,
  createDraftFromReminder,
  moveRepeatStartToToday,
  resolveDraft,
  resolvePreset,
} from "./reminderDraft";

const NOW = new Date("2027-01-13T14:00:30");

it.each([
  ["inOneHour", "2027-01-13T15:00"],
  ["tonight", "2027-01-13T20:00"],
  ["tomorrowMorning", "2027-01-14T09:00"],
])("resolves preset %s to %s", (preset, expectedTime) => {
  expect(resolvePreset(preset, NOW)).toEqual(new Date(expectedTime));
});

it.each([
  ["2027-01-13T14:44", "2027-01-13T15:00:00.000Z"],
  ["2027-01-13T22:46", "2027-01-14T00:00:00.000Z"],
])("defaults at %s to %s", (now, expectedFireAt) => {
  expect(createDefaultDraft(new Date(now)).fireAt).toBe(expectedFireAt);
});

it("edits a downgraded alarm with its requested strength", () => {
  const reminder = createReminderFixture({ strength: "standard", requestedStrength: "alarm" });

  expect(createDraftFromReminder(reminder).strength).toBe("alarm");
});

describe("resolveDraft", () => {
  it.each([
    [{ fireAt: NOW.toISOString() }, "timeInPast"],
    [{ repeat: "weekly" }, "noWeekday"],
    [{}, null],
  ])("gives %j the error %s", (fields, expectedError) => {
    expect(resolveDraft(createDraftFixture(fields), NOW).error).toBe(expectedError);
  });

  it.each([
    ["2027-01-01T08:00:00.000Z", null, "2027-01-14T08:00"],
    ["2027-02-01T00:00:00.000Z", null, "2027-02-01T00:00"],
    ["2027-01-13T17:00:00.000Z", "15:00", "2027-01-13T15:00"],
  ])("starts a daily repeat with fireAt %s and localTime %s at %s", (fireAt, localTime, expectedTime) => {
    const draft = createDraftFixture({ repeat: "daily", fireAt, localTime });

    expect(resolveDraft(draft, NOW).firstOccurrence).toEqual(new Date(expectedTime));
  });

  it.each([
    ["none", [], null],
    ["daily", [], "08:00"],
    ["weekly", [1, 5], "08:00"],
  ])("normalises the rule of repeat %s", (repeat, weekdays, localTime) => {
    const draft = createDraftFixture({ repeat, weekdays: [5, 1], localTime: "08:00" });

    expect(resolveDraft(draft, NOW).rule).toEqual({ repeat, weekdays, localTime });
  });
});

describe("moveRepeatStartToToday", () => {
  const NEXT_MONDAY = { fireAt: "2027-01-18T20:00:00.000Z", localTime: "20:00" };

  it("lets a weekly repeat that becomes daily fire today", () => {
    const draft = moveRepeatStartToToday(createDraftFixture({ ...NEXT_MONDAY, repeat: "weekly", weekdays: [1] }), NOW);

    expect(resolveDraft({ ...draft, repeat: "daily" }, NOW).firstOccurrence).toEqual(new Date("2027-01-13T20:00"));
  });

  it.each(["none", "daily"])("keeps a later start date that was chosen with repeat %s", (repeat) => {
    const draft = createDraftFixture({ ...NEXT_MONDAY, repeat });

    expect(moveRepeatStartToToday(draft, NOW).fireAt).toBe("2027-01-18T20:00:00.000Z");
  });
});
