import type { PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";

import type { PermissionService, PermissionStatus } from "@/services/PermissionService";
import { remindersModule } from "~/modules/stickler/src/RemindersModule";

import { getAppConfig } from "./appConfig";

/** Ignores `status`, which is "denied" for notifications before the first request on Android 13 and later. */
function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

async function resolveNotificationStatus(response: PermissionResponse): Promise<PermissionStatus> {
  if (!response.granted) return getPermissionStatus(response);
  // With the permission granted, `status` is "denied" when the app's notifications are disabled as a whole.
  const canPostReminders = response.status === "granted" && (await remindersModule.areReminderChannelsEnabled());
  return canPostReminders ? "granted" : "blocked";
}

export const androidPermissions: PermissionService = {
  async getNotificationStatus() {
    return resolveNotificationStatus(await Notifications.getPermissionsAsync());
  },

  async requestNotifications() {
    // The system prompt needs an existing channel.
    await remindersModule.createNotificationChannels();
    return resolveNotificationStatus(await Notifications.requestPermissionsAsync());
  },

  async openNotificationSettings() {
    await Linking.sendIntent("android.settings.APP_NOTIFICATION_SETTINGS", [
      { key: "android.provider.extra.APP_PACKAGE", value: getAppConfig().android.package },
    ]);
  },

  async hasExactAlarmAccess() {
    const { granted } = await Notifications.getExactAlarmPermissionsAsync();
    return granted;
  },

  async openExactAlarmSettings() {
    // Not awaited: the library's promise resolves only when the user returns from the page.
    Notifications.requestExactAlarmPermissionsAsync().catch((error: unknown) => {
      console.error("Failed to open the exact-alarm settings page", error);
    });
  },

  async getMicrophoneStatus() {
    return getPermissionStatus(await getRecordingPermissionsAsync());
  },

  async requestMicrophone() {
    return getPermissionStatus(await requestRecordingPermissionsAsync());
  },

  openAppSettings: () => Linking.openSettings(),
};
