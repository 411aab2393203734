import { screen } from "@testing-library/react-native";

import { createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, NOTE_URL } from "~/test/support/checklistEditor";
import { getTopWindow, launchApp, longPressControl, pressControl, runAndSettle } from "~/test/support/renderApp";

async function openSheet(reminders = []) {
  const { services } = await launchApp({ ...createChecklistDocuments(), reminders }, NOTE_URL);
  await pressControl("Remind");
  return services;
}

function pickInDialog({ dateTimeDialogs }, fieldName, localDateTime) {
  dateTimeDialogs.nextResult = localDateTime && new Date(localDateTime);
  return pressControl(new RegExp(`^${fieldName},`));
}

describe("time", () => {
  it.each([
    ["In 1 hour", "Next: today at 15:20, in 1 h"],
    ["Tonight", "Next: today at 20:00, in 5 h 40 min"],
    ["Tomorrow 09:00", "Next: tomorrow at 09:00, in 18 h 40 min"],
  ])("resolves the preset %j when it is pressed", async (presetName, expectedSummary) => {
    const { clock } = await openSheet();
    await runAndSettle(() => clock.setNow(new Date("2027-01-13T14:20")));

    await pressControl(presetName);

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  it("offers no Tonight preset after 20:00", async () => {
    const { clock } = await openSheet();

    await runAndSettle(() => clock.setNow(new Date("2027-01-13T20:01")));

    expect(screen.queryByRole("button", { name: "Tonight" })).toBeNull();
  });

  it("saves the date from the system dialog, and confirms it", async () => {
    const services = await openSheet();

    await pickInDialog(services, "Date", "2027-01-15T15:00");
    await pressControl("Set reminder");

    expect(screen.getByRole("alert")).toHaveTextContent("Set for Fri at 15:00");
    expect(getTopWindow().getByRole("button", { name: "Reminder, Fri 15:00" })).toBeOnTheScreen();
  });

  it("is unchanged when the system dialog is cancelled", async () => {
    const services = await openSheet();

    await pickInDialog(services, "Time", null);

    expect(screen.getByRole("button", { name: "Time, 15:00" })).toBeOnTheScreen();
  });

  it("cannot be in the past for a one-off, and the sheet says why", async () => {
    const services = await openSheet();

    await pickInDialog(services, "Time", "2027-01-13T13:00");

    expect(screen.getByText("That time has passed. Pick a later one.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Set reminder" })).toBeDisabled();
  });
});

describe("repeat", () => {
  it("starts tomorrow when today's time has passed", async () => {
    await pickInDialog(await openSheet(), "Time", "2027-01-13T13:00");

    await pressControl("Daily", "radio");

    expect(screen.getByText("Next: tomorrow at 13:00, in 23 h")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Set reminder" })).toBeEnabled();
  });

  it("cannot be weekly with no day, and the sheet says why", async () => {
    await openSheet();

    await pressControl("Weekly", "radio");
    await pressControl("Wednesday", "checkbox");

    expect(screen.getByText("Pick at least one day.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Set reminder" })).toBeDisabled();
  });

  it("saves the chosen weekdays", async () => {
    await openSheet();

    await pressControl("Weekly", "radio");
    await pressControl("Monday", "checkbox");
    await pressControl("Set reminder");

    expect(screen.getByRole("button", { name: "Reminder, Mon, Wed 15:00" })).toBeOnTheScreen();
  });

  it.each([
    ["The list unticks itself on each day it’s due.", () => pressControl("Remind")],
    ["The line unticks itself on each day it’s due.", () => longPressControl("Edit milk")],
  ])("says %j", async (expectedText, openReminderSheet) => {
    await launchApp(createChecklistDocuments(), NOTE_URL);
    await openReminderSheet();

    await pressControl("Daily", "radio");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("an existing reminder", () => {
  it("opens from its badge, and Save replaces it", async () => {
    const reminders = [createReminderFixture({ lineId: "eggs" })];
    await launchApp({ ...createChecklistDocuments(), reminders }, NOTE_URL);

    await pressControl("Reminder, Today 17:00");
    await pressControl("Alarm", "radio");
    await pressControl("Save");

    expect(screen.getByRole("button", { name: /Today 17:00$/ })).toHaveAccessibleName("Alarm, Today 17:00");
  });

  it("is removed with an Undo that schedules it again", async () => {
    const { reminderScheduler } = await openSheet([createReminderFixture()]);

    await pressControl("Remove reminder");
    expect(screen.queryByText("Today 17:00")).toBeNull();
    expect(reminderScheduler.state.get().entries).toHaveLength(0);
    await pressControl("Undo");

    expect(screen.getByText("Today 17:00")).toBeOnTheScreen();
    expect(reminderScheduler.state.get().entries).toHaveLength(1);
  });
});

describe("a scheduling error", () => {
  afterEach(() => jest.restoreAllMocks());

  it("shows a badge that opens an explanation, and saving again removes the badge", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { reminderScheduler } = await openSheet();
    reminderScheduler.isScheduleFailing = true;
    await pressControl("Set reminder");

    await pressControl("not set");
    expect(getTopWindow().getByRole("alert")).toHaveTextContent(/^Your phone didn’t accept this reminder/);
    reminderScheduler.isScheduleFailing = false;
    await pressControl("Save");

    expect(screen.getByText("Today 15:00")).toBeOnTheScreen();
    expect(screen.queryByText("not set")).toBeNull();
  });
});
