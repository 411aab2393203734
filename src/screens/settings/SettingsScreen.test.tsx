import { screen } from "@testing-library/react-native";

import { FakeAdSlot } from "~/dev/FakeAdSlot";
import { createTestServices } from "~/test/support/createTestServices";
import {
  captureText,
  getTopWindow,
  getWindowTitle,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

async function openSettings(permissionState = {}, adSlot = new FakeAdSlot()) {
  const services = { ...(await createTestServices()), adSlot };
  services.permissions.state.update(permissionState);
  await renderApp(services);
  await pressControl("Settings");
  return services;
}

it("gives the default colour to the next captured note", async () => {
  await openSettings();

  await pressControl("Lavender", "radio");
  await pressControl("Back");
  await captureText("buy stamps");

  expect(screen.getByRole("radio", { name: "Lavender" })).toBeChecked();
});

it("shows the version and what stays on the phone under About", async () => {
  await openSettings();

  await pressControl("About Stickler");

  expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "What stays on your phone" })).toBeOnTheScreen();
});

describe("alarm sound", () => {
  async function selectPulse() {
    const services = await openSettings();
    await pressControl(/^Alarm sound/);
    await pressControl(/^Pulse/, "radio");
    return services;
  }

  it("is selected and previewed on a press", async () => {
    const { alarmSounds } = await selectPulse();

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(/^Pulse/);
    expect(alarmSounds.state.get()).toEqual({ selectedSound: "pulse", previewSound: "pulse" });
  });

  it("is named in its Settings row", async () => {
    await selectPulse();

    await pressControl("Back");

    expect(screen.getByRole("button", { name: /^Alarm sound/ })).toHaveTextContent(/Pulse$/);
  });

  it.each([
    ["the screen closes", pressAndroidBack],
    ["the app leaves the foreground", ({ lifecycle }) => runAndSettle(() => lifecycle.setActive(false))],
  ])("stops its preview when %s", async (_description, leaveScreen) => {
    const services = await selectPulse();

    await leaveScreen(services);

    expect(services.alarmSounds.state.get().previewSound).toBeNull();
  });
});

describe("permissions", () => {
  it("shows blocked notifications until they are allowed on the page that Fix opens", async () => {
    const { permissions } = await openSettings({ notifications: "blocked" });
    expect(screen.getByText("Off: reminders are silent")).toBeOnTheScreen();

    await pressControl("Fix Notifications");
    expect(permissions.state.get().openSettingsPage).toBe("notifications");
    permissions.state.update({ notifications: "granted" });
    await runAndSettle(() => permissions.returnFromSettings());

    expect(screen.getAllByText("Allowed")).toHaveLength(2);
  });

  it("shows missing exact-alarm access until it is granted through the explainer", async () => {
    const { permissions } = await openSettings({ exactGranted: false });
    expect(screen.getByText("Off: reminders may be late")).toBeOnTheScreen();

    await pressControl("Fix Exact alarms");
    await pressControl("Open settings");
    permissions.state.update({ exactGranted: true });
    await runAndSettle(() => permissions.returnFromSettings());

    expect(screen.getAllByText("Allowed")).toHaveLength(2);
  });
});

describe("Test the alarm", () => {
  it("rings after 5 s until it is dismissed", async () => {
    const { clock, reminderScheduler } = await openSettings();

    await pressControl("Test the alarm");
    expect(screen.getByRole("alert")).toHaveTextContent(/^The alarm rings in 5 seconds/);
    await runAndSettle(() => reminderScheduler.advanceTo(new Date(clock.getNow().getTime() + 5_000)), 1_000);
    expect(getTopWindow().getByText("Test alarm")).toBeOnTheScreen();
    expect(reminderScheduler.isSoundPlaying()).toBe(true);
    await pressControl("Dismiss");

    expect(reminderScheduler.isSoundPlaying()).toBe(false);
    expect(getWindowTitle()).toBe("Settings");
  });

  it.each([{ notifications: "blocked" }, { exactGranted: false }])("explains why it cannot ring with %j", async (state) => {
    const { reminderScheduler } = await openSettings(state);

    await pressControl("Test the alarm");

    expect(screen.getByRole("alert")).toHaveTextContent(/Tap Fix first/);
    expect(reminderScheduler.state.get().entries).toEqual([]);
  });
});

describe("Ad privacy options", () => {
  it("is absent where consent does not require it", async () => {
    await openSettings();

    expect(screen.queryByRole("button", { name: "Ad privacy options" })).toBeNull();
  });

  it("opens the consent form where consent requires it", async () => {
    const adSlot = new FakeAdSlot();
    adSlot.state.update({ isPrivacyOptionsRequired: true });
    const showPrivacyOptions = jest.spyOn(adSlot, "showPrivacyOptions");
    await openSettings({}, adSlot);

    await pressControl("Ad privacy options");

    expect(showPrivacyOptions).toHaveBeenCalledTimes(1);
  });
});
