import { screen } from "@testing-library/react-native";

import { createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, getLineGroups, NOTE_URL } from "~/test/support/checklistEditor";
import {
  advanceTime,
  getTopWindow,
  launchApp,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

const MILK_ALARM = createReminderFixture({ lineId: "milk", strength: "alarm" });
const EGGS_ALARM = { ...MILK_ALARM, id: "reminder-2", osAlarmId: 101, lineId: "eggs", fireAt: "2027-01-13T16:59:00.000Z" };

async function openChecklist(reminders) {
  return launchApp({ ...createChecklistDocuments(), reminders }, NOTE_URL);
}

function fireReminders({ reminderScheduler }) {
  return runAndSettle(() => reminderScheduler.advanceTo(new Date("2027-01-13T17:00")), 1_000);
}

it("covers the current screen with the time, the line, its note and three actions", async () => {
  const { services } = await openChecklist([MILK_ALARM]);

  await fireReminders(services);

  const texts = getTopWindow().getAllByText(/./);
  expect(texts.map((text) => text.children[0])).toEqual(["17:00", "Groceries", "milk", "Done", "Snooze 10 min", "Dismiss"]);
});

it("is shown when the app starts while an alarm rings", async () => {
  const { services, killProcess } = await openChecklist([MILK_ALARM]);
  await killProcess();
  await fireReminders(services);

  await renderApp(services);

  expect(getTopWindow().getByRole("button", { name: "Snooze 10 min" })).toBeOnTheScreen();
});

it("is not shown for a standard reminder", async () => {
  const { services } = await openChecklist([createReminderFixture()]);

  await fireReminders(services);

  expect(services.reminderScheduler.getNotifications()).toHaveLength(1);
  expect(screen.queryByRole("button", { name: "Dismiss" })).toBeNull();
});

it.each([
  ["Done", ["milk"]],
  ["Snooze 10 min", []],
  ["Dismiss", []],
])("closes and stops the sound on %s, with the done lines %j", async (buttonName, expectedDoneLines) => {
  const { services } = await openChecklist([MILK_ALARM]);
  await fireReminders(services);

  await pressControl(buttonName);

  expect(screen.queryByRole("button", { name: "Dismiss" })).toBeNull();
  expect(services.reminderScheduler.isSoundPlaying()).toBe(false);
  expect(getLineGroups().done).toEqual(expectedDoneLines);
});

it("leaves the end of a snooze on the line's badge", async () => {
  await fireReminders((await openChecklist([MILK_ALARM])).services);

  await pressControl("Snooze 10 min");

  expect(screen.getByRole("button", { name: "Alarm, Snoozed to 17:10" })).toBeOnTheScreen();
});

it("closes when the alarm is dismissed in its notification", async () => {
  const { services } = await openChecklist([MILK_ALARM]);
  await fireReminders(services);

  await runAndSettle(() => services.reminderScheduler.applyReminderAction(MILK_ALARM.osAlarmId, "dismiss"));

  expect(screen.queryByRole("button", { name: "Dismiss" })).toBeNull();
});

it("moves the app to the background on Android Back, and the alarm keeps ringing", async () => {
  const { services } = await openChecklist([MILK_ALARM]);
  await fireReminders(services);

  await pressAndroidBack();

  expect(services.launch.state.get().returnCount).toBe(1);
  expect(services.reminderScheduler.isSoundPlaying()).toBe(true);
});

it("says when Done marks a whole checklist done", async () => {
  const { services } = await openChecklist([{ ...MILK_ALARM, lineId: null }]);

  await fireReminders(services);

  expect(screen.getByText("Done ticks the whole list (3 left)")).toBeOnTheScreen();
});

it("says when the line of a repeat was marked done earlier the same day", async () => {
  const { services } = await openChecklist([{ ...MILK_ALARM, repeat: "daily", localTime: "17:00" }]);
  await pressControl("milk", "checkbox");

  await fireReminders(services);

  expect(screen.getByText("Already ticked at 14:00")).toBeOnTheScreen();
});

describe("several alarms", () => {
  it("are shown earliest first, and the sound stops after the last action", async () => {
    const { services } = await openChecklist([MILK_ALARM, EGGS_ALARM]);
    await fireReminders(services);
    expect(getTopWindow().getByText("eggs")).toBeOnTheScreen();
    expect(screen.getByText("1 more alarm is ringing")).toBeOnTheScreen();

    await pressControl("Dismiss");
    await advanceTime(1_000);
    expect(getTopWindow().getByText("milk")).toBeOnTheScreen();
    expect(services.reminderScheduler.isSoundPlaying()).toBe(true);
    await pressControl("Done");

    expect(services.reminderScheduler.isSoundPlaying()).toBe(false);
    expect(getLineGroups().done).toEqual(["milk"]);
  });
});
