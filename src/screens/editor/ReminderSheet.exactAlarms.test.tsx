import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { NOTE_URL } from "~/test/support/checklistEditor";
import { createTestServices } from "~/test/support/createTestServices";
import { getTopWindow, pressAndroidBack, pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

async function submitReminderWithoutAccess(strengthName = "Alarm") {
  const services = await createTestServices({ notes: [createNoteFixture()] });
  services.reminderScheduler.exactGranted = false;
  const { killProcess } = await renderApp(services, NOTE_URL);
  await pressControl("Remind");
  await pressControl(strengthName, "radio");
  await pressControl("Set reminder");
  return { services, killProcess };
}

it("shows no explainer for a standard reminder", async () => {
  await submitReminderWithoutAccess("Notification");

  expect(getTopWindow().getByRole("button", { name: "Reminder, Today 15:00" })).toBeOnTheScreen();
});

it("closes with an exact alarm when the user returns from settings with access", async () => {
  const { permissions, reminderScheduler } = (await submitReminderWithoutAccess()).services;

  await pressControl("Open settings");
  expect(permissions.state.get().openSettingsPage).toBe("exactAlarms");
  reminderScheduler.exactGranted = true;
  await runAndSettle(() => permissions.returnFromSettings());

  expect(getTopWindow().getByRole("button", { name: "Alarm, Today 15:00" })).toBeOnTheScreen();
  expect(screen.queryByText("may be late")).toBeNull();
});

it("says that access is still off when the user returns without it, and Not now saves with the badge", async () => {
  const { services } = await submitReminderWithoutAccess();

  await pressControl("Open settings");
  await runAndSettle(() => services.permissions.returnFromSettings());
  expect(getTopWindow().getByRole("alert")).toHaveTextContent("“Alarms & reminders” is still off.");
  await pressControl("Not now");

  expect(getTopWindow().getByRole("link", { name: "may be late" })).toBeOnTheScreen();
});

it("keeps the reminder when the process dies while the settings page is open", async () => {
  const { services, killProcess } = await submitReminderWithoutAccess();
  await pressControl("Open settings");

  await killProcess();
  services.reminderScheduler.exactGranted = true;
  await renderApp(services, NOTE_URL);

  expect(screen.getByRole("button", { name: "Alarm, Today 15:00" })).toBeOnTheScreen();
});

it("returns from the explainer to the unsaved form on Android Back", async () => {
  const { services } = await submitReminderWithoutAccess();

  await pressAndroidBack();

  expect(getTopWindow().getByRole("radio", { name: "Alarm" })).toBeChecked();
  expect(services.reminderScheduler.state.get().entries).toEqual([]);
});
