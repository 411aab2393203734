import { screen } from "@testing-library/react-native";

import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { NOTE_URL } from "~/test/support/checklistEditor";
import { createTestServices } from "~/test/support/createTestServices";
import { getWindowTitle, pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

async function revokeAccess(initialUrl) {
  const documentData = { notes: [createNoteFixture()], reminders: [createReminderFixture({ strength: "alarm" })] };
  const services = await createTestServices(documentData);
  services.reminderScheduler.exactGranted = false;
  await renderApp(services, initialUrl);
  return services;
}

it.each(["/", NOTE_URL])("opens from the badge at %s after access is revoked, and Not now keeps the badge", async (url) => {
  await revokeAccess(url);

  await pressControl("may be late", "link");
  expect(getWindowTitle()).toBe("Let alarms ring on time");
  await pressControl("Not now");

  expect(screen.getByRole("link", { name: "may be late" })).toBeOnTheScreen();
});

it("closes, and the reminder is an alarm without the badge, when access is granted later", async () => {
  const { permissions, reminderScheduler } = await revokeAccess(NOTE_URL);
  await pressControl("may be late", "link");

  await pressControl("Open settings");
  reminderScheduler.exactGranted = true;
  await runAndSettle(() => permissions.returnFromSettings());

  expect(screen.getByRole("button", { name: "Alarm, Today 17:00" })).toBeOnTheScreen();
  expect(screen.queryByText("may be late")).toBeNull();
});
