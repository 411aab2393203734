import { startDevice } from "~/test/support/TestDevice";

import { enableNotifications, openExactAlarmSettings, requestMicrophone } from "./permissionThunks";

const EXACT_ALARM = { strength: "alarm", requestedStrength: "alarm", exact: true };
const DOWNGRADED_ALARM = { strength: "standard", requestedStrength: "alarm", exact: false };

let device;
let permissions;

/** The user gives `promptResponse` to every system prompt. */
async function startWithPermissions(permissionState, promptResponse = "granted") {
  device = await startDevice();
  ({ permissions } = device.services);
  permissions.state.update(permissionState);
  permissions.showPrompt = jest.fn().mockResolvedValue(promptResponse);
  await device.startApp();
}

describe("exact-alarm access", () => {
  it("fires an alarm as an inexact standard reminder when denied", async () => {
    await startWithPermissions({ exactGranted: false });

    await device.setReminder("milk");
    await device.advanceTo("2027-01-13T17:00");

    expect(device.getReminder("milk")).toMatchObject(DOWNGRADED_ALARM);
    expect(device.scheduler.getNotifications()).toMatchObject([{ isAlarm: false }]);
  });

  it.each([
    [true, EXACT_ALARM],
    [false, DOWNGRADED_ALARM],
  ])("applies exactGranted %s on the return from settings", async (exactGranted, expected) => {
    await startWithPermissions({ exactGranted: false });
    await device.setReminder("milk");
    await device.dispatch(openExactAlarmSettings());

    permissions.state.update({ exactGranted });
    await device.resumeApp();

    expect(device.getReminder("milk")).toMatchObject(expected);
  });

  it.each([
    ["granted", true, EXACT_ALARM],
    ["revoked", false, DOWNGRADED_ALARM],
  ])("applies access that was %s with the app closed", async (_name, exactGranted, expected) => {
    await startWithPermissions({ exactGranted: !exactGranted });
    await device.setReminder("milk");

    permissions.state.update({ exactGranted });
    await device.startApp();

    expect(device.getReminder("milk")).toMatchObject(expected);
  });

  it("keeps a standard reminder standard when granted later", async () => {
    await startWithPermissions({ exactGranted: false });
    await device.setReminder("milk", { strength: "standard" });

    device.scheduler.exactGranted = true;
    await device.resumeApp();

    expect(device.getReminder("milk")).toMatchObject({ strength: "standard", exact: true });
  });
});

describe("notification permission", () => {
  it("is requested at the first reminder and not at launch", async () => {
    await startWithPermissions({ notifications: "requestable" });
    expect(permissions.showPrompt).not.toHaveBeenCalled();

    await device.setReminder("milk");

    expect(device.state.permissions.notificationStatus).toBe("granted");
  });

  it("saves reminders after a refusal, without a second prompt", async () => {
    await startWithPermissions({ notifications: "requestable" }, "requestable");

    await device.setReminder("milk");
    await device.setReminder("eggs");

    expect(device.state.reminders).toHaveLength(2);
    expect(permissions.showPrompt).toHaveBeenCalledTimes(1);
  });

  it("is read again on resume", async () => {
    await startWithPermissions({ notifications: "granted" });

    permissions.state.update({ notifications: "blocked" });
    await device.resumeApp();

    expect(device.state.permissions.notificationStatus).toBe("blocked");
  });

  it.each([
    ["requestable", { notifications: "granted", openSettingsPage: null }],
    ["blocked", { notifications: "blocked", openSettingsPage: "notifications" }],
  ])("enableNotifications with status %s gives %j", async (notifications, expected) => {
    await startWithPermissions({ notifications });

    await device.dispatch(enableNotifications());

    expect(permissions.state.get()).toMatchObject(expected);
  });
});

it.each([
  ["granted", true],
  ["blocked", false],
])("requestMicrophone with response %s resolves to %s", async (promptResponse, expected) => {
  await startWithPermissions({}, promptResponse);

  expect(await device.dispatch(requestMicrophone())).toBe(expected);
});

it.each([enableNotifications, openExactAlarmSettings, requestMicrophone])("%p sets lastPermissionPromptAt", async (prompt) => {
  await startWithPermissions({ notifications: "requestable" });

  await device.dispatch(prompt());

  expect(device.state.settings.lastPermissionPromptAt).toBe("2027-01-13T14:00:00.000Z");
});
