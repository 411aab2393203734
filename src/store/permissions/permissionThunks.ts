import { settingsChanged } from "@/store/settings/settingsSlice";
import type { AppThunk } from "@/store/types";

import { permissionsChanged } from "./permissionsSlice";

function recordPermissionPrompt(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(settingsChanged({ lastPermissionPromptAt: services.clock.getNow().toISOString() }));
  };
}

/** Reads both reminder permissions into the store. Resolves to true if either changed. */
export function readPermissions(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { permissions } }) => {
    const [notificationStatus, hasExactAlarmAccess] = await Promise.all([
      permissions.getNotificationStatus(),
      permissions.hasExactAlarmAccess(),
    ]);
    const previousPermissions = getState().permissions;
    dispatch(permissionsChanged({ notificationStatus, hasExactAlarmAccess }));
    return getState().permissions !== previousPermissions;
  };
}

/** Reads the permissions, and after a change schedules every reminder again with the strength that they now allow. */
export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { effects }) => {
    if (await dispatch(readPermissions())) await effects.rescheduleReminders();
  };
}

function requestNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionsChanged({ hasRequestedNotifications: true }));
    dispatch(recordPermissionPrompt());
    await services.permissions.requestNotifications();
    await dispatch(refreshPermissions());
  };
}

/** Shows the system prompt if Android still allows it and it was not shown in this process. Never rejects. */
export function requestNotificationsOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { notificationStatus, hasRequestedNotifications } = getState().permissions;
    if (notificationStatus !== "requestable" || hasRequestedNotifications) return;
    await dispatch(requestNotifications()).catch((error: unknown) => console.warn("Requesting notifications failed", error));
  };
}

/** Shows the system prompt, or the settings page when Android no longer shows the prompt. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().permissions.notificationStatus === "requestable") await dispatch(requestNotifications());
    else await services.permissions.openNotificationSettings();
  };
}

export function openExactAlarmSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(recordPermissionPrompt());
    await services.permissions.openExactAlarmSettings();
  };
}

/** Resolves to true when the microphone may be used. */
export function requestMicrophone(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { permissions } }) => {
    const status = await permissions.getMicrophoneStatus();
    if (status !== "requestable") return status === "granted";
    dispatch(recordPermissionPrompt());
    return (await permissions.requestMicrophone()) === "granted";
  };
}
