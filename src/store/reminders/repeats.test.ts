import { DAILY_AT_8 } from "~/test/fixtures/drafts";
import { startDevice } from "~/test/support/TestDevice";

let device;

beforeEach(async () => {
  device = await startDevice();
});

/** Dismisses each of the next `count` occurrences on "milk", and returns the UTC minutes at which they rang. */
async function collectOccurrences(count) {
  const occurrences = [];
  while (occurrences.length < count) {
    const { fireAt } = device.getReminder("milk");
    await device.advanceTo(Date.parse(fireAt) - 1);
    expect(device.scheduler.isSoundPlaying()).toBe(false);
    await device.advanceTo(fireAt);
    expect(device.scheduler.isSoundPlaying()).toBe(true);
    await device.applyReminderAction("milk", "dismiss");
    occurrences.push(fireAt.slice(5, 16));
  }
  return occurrences;
}

async function changeTimeZone(timeZone) {
  setTimeZone(timeZone);
  device.scheduler.changeTime(device.services.clock.getNow());
  await device.startApp();
}

describe("occurrences", () => {
  it.each([
    ["daily", [], ["01-14T08:00", "01-15T08:00", "01-16T08:00"]],
    ["weekdays", [], ["01-14T08:00", "01-15T08:00", "01-18T08:00"]],
    ["weekly", [3, 0], ["01-17T08:00", "01-20T08:00", "01-24T08:00"]],
  ])("follow repeat %s with weekdays %j", async (repeat, weekdays, expected) => {
    await device.setReminder("milk", { repeat, weekdays, localTime: "08:00" });

    expect(await collectOccurrences(3)).toEqual(expected);
  });

  it.each([
    ["skipped", "Europe/London", "01:30", "2027-03-27", ["03-27T01:30", "03-28T01:30", "03-29T00:30"]],
    ["skipped", "America/New_York", "02:30", "2027-03-13", ["03-13T07:30", "03-14T07:30", "03-15T06:30"]],
    ["skipped", "Pacific/Auckland", "02:30", "2027-09-25", ["09-24T14:30", "09-25T14:30", "09-26T13:30"]],
    ["repeated", "Europe/London", "01:30", "2027-10-30", ["10-30T00:30", "10-31T00:30", "11-01T01:30"]],
    ["repeated", "America/New_York", "01:30", "2027-11-06", ["11-06T05:30", "11-07T05:30", "11-08T06:30"]],
    ["repeated", "Pacific/Auckland", "02:30", "2027-04-03", ["04-02T13:30", "04-03T13:30", "04-04T14:30"]],
  ])("fire once a day across the %s hour in %s", async (_name, timeZone, localTime, startDate, expected) => {
    setTimeZone(timeZone);
    await device.advanceTo(`${startDate}T00:00`);

    await device.setReminder("milk", { repeat: "daily", localTime });

    expect(await collectOccurrences(3)).toEqual(expected);
  });

  it("continue after one is ignored", async () => {
    await device.setReminder("milk", DAILY_AT_8);
    await device.advanceTo("2027-01-14T08:00");

    await device.advanceTo("2027-01-15T08:00");

    expect(device.getReminder("milk")).toMatchObject({ state: "ringing", fireAt: "2027-01-15T08:00:00.000Z" });
  });

  it("continue while JavaScript never starts, and the store catches up", async () => {
    await device.setReminder("milk", DAILY_AT_8);
    device.killApp();

    for (const day of [14, 15, 16]) {
      await device.advanceTo(`2027-01-${day}T08:00`);
      const [{ osAlarmId }] = device.scheduler.getNotifications();
      await device.scheduler.applyReminderAction(osAlarmId, "done");
    }
    await device.startApp();

    expect(device.getReminder("milk")).toMatchObject({ state: "scheduled", fireAt: "2027-01-17T08:00:00.000Z" });
    expect(device.state.lines.get("note-1")[0].doneAt).toBe("2027-01-16T08:00:00.000Z");
  });
});

describe("travel", () => {
  it.each([
    ["America/New_York", ["01-14T13:00", "01-15T13:00"]],
    ["Pacific/Auckland", ["01-13T19:00", "01-14T19:00"]],
  ])("keeps a repeat at its local time in %s", async (timeZone, expected) => {
    await device.setReminder("milk", DAILY_AT_8);

    await changeTimeZone(timeZone);

    expect(await collectOccurrences(2)).toEqual(expected);
  });

  it("keeps the instant of a one-off", async () => {
    await device.setReminder("milk");

    await changeTimeZone("America/New_York");

    expect(await collectOccurrences(1)).toEqual(["01-13T17:00"]);
  });

  it("does not ring twice on one date after travelling west", async () => {
    await device.setReminder("milk", DAILY_AT_8);
    await device.advanceTo("2027-01-14T08:00");

    await changeTimeZone("America/New_York");
    await device.applyReminderAction("milk", "done");

    expect(await collectOccurrences(1)).toEqual(["01-15T13:00"]);
  });
});

describe("reopening lines", () => {
  it.each([
    ["daily", [], "2027-01-13T23:59", ["eggs", "bread"]],
    ["daily", [], "2027-01-14T00:00", ["milk", "eggs", "bread"]],
    ["weekly", [5], "2027-01-14T23:59", ["eggs", "bread"]],
    ["weekly", [5], "2027-01-15T00:00", ["milk", "eggs", "bread"]],
  ])("with repeat %s %j, the open lines at %s are %j", async (repeat, weekdays, time, expectedTexts) => {
    await device.setReminder("milk", { repeat, weekdays, localTime: "08:00" });
    await device.setLineDone("milk");

    await device.advanceTo(time);

    expect(device.getLineTexts().open).toEqual(expectedTexts);
  });

  it.each([
    ["at midnight", () => device.advanceTo("2027-01-15T00:00")],
    ["when the phone was off at midnight", () => device.rebootAt("2027-01-15T07:00")],
    ["when the occurrence was missed", () => device.rebootAt("2027-01-15T12:00")],
  ])("reopens every line of a note reminder %s", async (_name, startNextDay) => {
    await device.setReminder(null, DAILY_AT_8);
    await device.advanceTo("2027-01-14T08:00");
    await device.applyReminderAction(null, "done");

    await startNextDay();

    expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread"]);
  });

  it("rings for a line marked done earlier the same day, and says so", async () => {
    await device.setReminder("milk", DAILY_AT_8);
    await device.advanceTo("2027-01-14T07:50");
    await device.setLineDone("milk");

    await device.advanceTo("2027-01-14T08:00");

    expect(device.scheduler.getNotifications()).toMatchObject([{ isAlarm: true, detail: "Already ticked at 07:50" }]);
    expect(device.getLineTexts().done).toEqual(["milk"]);
  });
});

it("leaves the line open for today when Done completes yesterday's occurrence", async () => {
  await device.setReminder("milk", { repeat: "daily", localTime: "22:00" });
  await device.advanceTo("2027-01-14T07:00");

  await device.applyReminderAction("milk", "done");

  expect(device.getLineTexts().open).toEqual(["milk", "eggs", "bread"]);
});
