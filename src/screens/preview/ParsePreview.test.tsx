import { screen } from "@testing-library/react-native";

import { createTestServices } from "~/test/support/createTestServices";
import {
  captureText,
  enterText,
  getCardNames,
  getWindowTitle,
  launchApp,
  longPressControl,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

describe("buttons", () => {
  it("Cancel returns to the Board without a note", async () => {
    await launchApp();
    await captureText("buy stamps");

    await pressControl("Cancel");

    expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
  });

  it("Save as plain text keeps the whole input, with no lines and no reminder", async () => {
    await launchApp();
    await captureText("checklist: milk and eggs, remind me at 5");

    await pressControl("Save as plain text");

    expect(getCardNames()).toEqual(["checklist: milk and eggs, remind me at 5"]);
  });

  it("Confirm is disabled, with the reason, once the reminder's time has passed", async () => {
    const { services } = await launchApp();
    await captureText("remind me at 5 to call the plumber");

    await runAndSettle(() => services.clock.setNow(new Date("2027-01-13T17:01")));

    expect(screen.getByText("That time has passed. Pick a later one.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });

  it("Confirm saves the edited title and the chosen colour", async () => {
    await launchApp();
    await captureText("buy stamps");

    await enterText("Title", "Post office");
    await pressControl("Green", "radio");
    await pressControl("Confirm");
    await longPressControl("Post office, buy stamps");

    expect(screen.getByRole("radio", { name: "Green" })).toBeChecked();
  });
});

describe("reminder chips", () => {
  it("show the time, repeat and strength", async () => {
    await launchApp();

    await captureText("alarm at 6:30 every weekday");

    for (const name of ["Tomorrow 06:30", "Weekdays", "Alarm"]) expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    expect(screen.getByText("Rings in 16 h 30 min")).toBeOnTheScreen();
  });

  it("edit the reminder in the sheet", async () => {
    await launchApp();
    await captureText("remind me at 5 to call the plumber");

    await pressControl("Once");
    await pressControl("Daily", "radio");
    await pressControl("Save");
    await pressControl("Confirm");

    expect(screen.getByText("Daily 17:00")).toBeOnTheScreen();
  });

  it("remove the reminder", async () => {
    await launchApp();
    await captureText("remind me at 5 to call the plumber");

    await pressControl("Remove");
    await pressControl("Confirm");

    expect(getCardNames()).toEqual(["call the plumber"]);
  });

  it("add a reminder to a plain note", async () => {
    await launchApp();
    await captureText("buy stamps");

    await pressControl("Add a reminder");
    await pressControl("Tonight");
    await pressControl("Set reminder");
    await pressControl("Confirm");

    expect(screen.getByText("Today 20:00")).toBeOnTheScreen();
  });
});

describe("warnings", () => {
  it.each([
    ["remind me to call the plumber", /because no time was found/],
    ["remind me every month to pay the rent", /because “every month” wasn’t understood/],
  ])("say why %j sets no reminder", async (text, expectedWarning) => {
    await launchApp();

    await captureText(text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedWarning);
    expect(screen.getByRole("button", { name: "Add a reminder" })).toBeOnTheScreen();
  });

  it("are absent for a plain note that mentions a date", async () => {
    await launchApp();

    await captureText("the party is on Friday at 8");

    expect(getWindowTitle()).toBe("Does this look right?");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("an alarm without exact-alarm access", () => {
  async function confirmAlarm() {
    const services = await createTestServices();
    services.reminderScheduler.exactGranted = false;
    await renderApp(services);
    await captureText("alarm at 6:30 every weekday");
    await pressControl("Confirm");
    return services;
  }

  it("is saved with the badge by Not now", async () => {
    await confirmAlarm();

    await pressControl("Not now");

    expect(getCardNames()).toEqual(["Alarm, has a reminder"]);
    expect(screen.getByText("may be late")).toBeOnTheScreen();
  });

  it("is saved once, without the badge, after access is granted in settings", async () => {
    const { permissions, reminderScheduler } = await confirmAlarm();

    await pressControl("Open settings");
    reminderScheduler.exactGranted = true;
    await runAndSettle(() => permissions.returnFromSettings());

    expect(getCardNames()).toEqual(["Alarm, has a reminder"]);
    expect(screen.queryByText("may be late")).toBeNull();
  });

  it("can still be cancelled after Android Back closes the explainer", async () => {
    await confirmAlarm();

    await pressAndroidBack();
    await pressControl("Cancel");

    expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
  });
});
