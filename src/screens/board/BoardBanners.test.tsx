import { screen } from "@testing-library/react-native";

import { createNoteFixture, createReminderFixture } from "~/test/fixtures/records";
import { createTestServices } from "~/test/support/createTestServices";
import { captureText, getCardNames, launchApp, pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

describe("blocked notifications", () => {
  async function renderBoard(notificationStatus, reminderState = "scheduled") {
    const reminders = [createReminderFixture({ state: reminderState })];
    const services = await createTestServices({ notes: [createNoteFixture()], reminders });
    services.permissions.state.update({ notifications: notificationStatus });
    await renderApp(services);
    return services;
  }

  it("shows a banner while a reminder is active", async () => {
    await renderBoard("blocked");

    expect(screen.getByRole("alert")).toHaveTextContent("Reminders are silent. Notifications are off.");
  });

  it("shows no banner without an active reminder", async () => {
    await renderBoard("blocked", "completed");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("removes the banner when the prompt that Fix opens is accepted", async () => {
    await renderBoard("requestable");

    await pressControl("Fix");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("removes the banner after notifications are allowed on the settings page that Fix opens", async () => {
    const { permissions } = await renderBoard("blocked");

    await pressControl("Fix");
    expect(permissions.state.get().openSettingsPage).toBe("notifications");
    permissions.state.update({ notifications: "granted" });
    await runAndSettle(() => permissions.returnFromSettings());

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("requests the permission for the first saved reminder and not at launch", async () => {
    const services = await createTestServices();
    services.permissions.state.update({ notifications: "requestable" });
    services.permissions.showPrompt = jest.fn(async () => "blocked");
    await renderApp(services);

    await captureText("remind me at 5 to call the plumber");
    expect(services.permissions.showPrompt).not.toHaveBeenCalled();
    await pressControl("Confirm");

    expect(services.permissions.showPrompt.mock.calls).toEqual([["notifications"]]);
    expect(screen.getByRole("alert", { name: /^Reminders are silent/ })).toBeOnTheScreen();
  });
});

describe("storage", () => {
  afterEach(() => jest.restoreAllMocks());

  it("reports a recovered document until OK is pressed", async () => {
    const services = await createTestServices({ notes: [createNoteFixture({ title: "Plumber" })] });
    await services.files.moveFile("notes.json", "notes.json.previous");
    await services.files.writeText("notes.json", "{");
    await renderApp(services);

    expect(screen.getByRole("alert")).toHaveTextContent(/Your latest change to notes may be missing/);
    await pressControl("OK");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(getCardNames()).toEqual(["Plumber"]);
  });

  it("keeps a note that could not be written, and reports it until Retry succeeds", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { services } = await launchApp();
    services.files.state.update({ isDiskFull: true });
    await captureText("buy stamps");
    await pressControl("Confirm");
    expect(screen.getByRole("alert")).toHaveTextContent(/^Your changes aren’t saved yet/);
    expect(getCardNames()).toEqual(["buy stamps"]);

    services.files.state.update({ isDiskFull: false });
    await pressControl("Retry");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(await services.files.readText("notes.json")).toContain("buy stamps");
  });
});
