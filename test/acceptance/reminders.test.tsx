import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, getLineGroups, NOTE_URL } from "~/test/support/checklistEditor";
import { createTestServices } from "~/test/support/createTestServices";
import {
  captureText,
  getTopWindow,
  getWindowTitle,
  launchApp,
  longPressControl,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

it("acceptance 8: an alarm sounds until Snooze, sounds again 10 minutes later, and Done marks its line done", async () => {
  const { services } = await launchApp(createChecklistDocuments(), NOTE_URL);
  const { dateTimeDialogs, reminderScheduler } = services;
  const advanceTo = (localTime) => runAndSettle(() => reminderScheduler.advanceTo(new Date(`2027-01-13T${localTime}`)), 1_000);
  await longPressControl("Edit milk");
  dateTimeDialogs.nextResult = new Date("2027-01-13T14:01");
  await pressControl(/^Time/);
  await pressControl("Alarm", "radio");
  await pressControl("Set reminder");
  expect(reminderScheduler.isSoundPlaying()).toBe(false);

  await advanceTo("14:01");
  expect(reminderScheduler.isSoundPlaying()).toBe(true);
  await advanceTo("14:30");
  expect(reminderScheduler.isSoundPlaying()).toBe(true);
  await pressControl("Snooze 10 min");
  await advanceTo("14:39:59");
  expect(reminderScheduler.isSoundPlaying()).toBe(false);
  await advanceTo("14:40:02");
  expect(reminderScheduler.isSoundPlaying()).toBe(true);
  await pressControl("Done");

  expect(reminderScheduler.isSoundPlaying()).toBe(false);
  expect(getLineGroups()).toEqual({ open: ["eggs", "bread"], done: ["milk"] });
});

it("acceptance 9: without exact-alarm access the explainer appears, and Not now saves with the badge", async () => {
  const services = await createTestServices({ notes: [createNoteFixture()] });
  services.reminderScheduler.exactGranted = false;
  await renderApp(services, NOTE_URL);

  await pressControl("Remind");
  await pressControl("Alarm", "radio");
  await pressControl("Set reminder");
  expect(getWindowTitle()).toBe("Let alarms ring on time");
  await pressControl("Not now");

  expect(getTopWindow().getByRole("button", { name: "Reminder, Today 15:00" })).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: "may be late" })).toBeOnTheScreen();
});

it("acceptance 10: a weekday alarm that is dismissed on Friday next fires on Monday at 06:30", async () => {
  const { services, store } = await launchApp();
  await runAndSettle(() => services.clock.setNow(new Date("2027-01-15T06:00")));
  await captureText("alarm at 6:30 every weekday");
  await pressControl("Confirm");

  await runAndSettle(() => services.reminderScheduler.advanceTo(new Date("2027-01-15T06:30")), 1_000);
  await pressControl("Dismiss");

  expect(store.getState().reminders).toMatchObject([{ state: "scheduled", fireAt: "2027-01-18T06:30:00.000Z" }]);
  await pressControl("Alarm, has a reminder");
  await pressControl("Alarm, Weekdays 06:30");
  expect(screen.getByText("Next: Mon at 06:30, in 3 days")).toBeOnTheScreen();
});
