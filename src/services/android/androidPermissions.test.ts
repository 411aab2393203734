import { getRecordingPermissionsAsync } from "expo-audio";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";

import { remindersModule } from "~/modules/stickler/src/RemindersModule";

import { androidPermissions } from "./androidPermissions";

jest.mock("expo-audio", () => ({ getRecordingPermissionsAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ sendIntent: jest.fn() }));
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
}));
jest.mock("~/modules/stickler/src/RemindersModule", () => ({
  remindersModule: { areReminderChannelsEnabled: jest.fn(), createNotificationChannels: jest.fn() },
}));
jest.mock("./appConfig", () => ({ getAppConfig: () => ({ android: { package: "app.stickler.notes" } }) }));

beforeEach(() => {
  jest.resetAllMocks();
  remindersModule.areReminderChannelsEnabled.mockResolvedValue(true);
});

it.each([
  ["granted", "after consent", { status: "granted", granted: true, canAskAgain: true }],
  ["requestable", "before the first request on Android 13", { status: "denied", granted: false, canAskAgain: true }],
  ["blocked", "after a permanent refusal", { status: "denied", granted: false, canAskAgain: false }],
  ["blocked", "when they are disabled despite the permission", { status: "denied", granted: true, canAskAgain: true }],
])("reports notifications as %s %s", async (expectedStatus, _condition, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  await expect(androidPermissions.getNotificationStatus()).resolves.toBe(expectedStatus);
});

it("reports notifications as blocked when a reminder channel is disabled", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted", granted: true, canAskAgain: true });
  remindersModule.areReminderChannelsEnabled.mockResolvedValue(false);

  await expect(androidPermissions.getNotificationStatus()).resolves.toBe("blocked");
});

it("creates the channels before it requests notification permission", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted", granted: true, canAskAgain: true });

  await androidPermissions.requestNotifications();

  expect(remindersModule.createNotificationChannels.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it("opens the notification settings of the app's package", async () => {
  await androidPermissions.openNotificationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.APP_NOTIFICATION_SETTINGS", [
    { key: "android.provider.extra.APP_PACKAGE", value: "app.stickler.notes" },
  ]);
});

it("resolves openExactAlarmSettings before the user returns from the page", async () => {
  Notifications.requestExactAlarmPermissionsAsync.mockReturnValue(new Promise(() => {}));

  await androidPermissions.openExactAlarmSettings();

  expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ["granted", { granted: true, canAskAgain: true }],
  ["requestable", { granted: false, canAskAgain: true }],
  ["blocked", { granted: false, canAskAgain: false }],
])("reports the microphone as %s for %j", async (expectedStatus, response) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  await expect(androidPermissions.getMicrophoneStatus()).resolves.toBe(expectedStatus);
});
