/** "requestable": the system prompt can still be shown. "blocked": only system settings can grant the permission. */
export type PermissionStatus = "granted" | "requestable" | "blocked";

/** Each `open…Settings` call resolves once the page opens; `AppLifecycle` reports the return from it. */
export interface PermissionService {
  /** Also "blocked" when a reminder channel is switched off. */
  getNotificationStatus(): Promise<PermissionStatus>;
  requestNotifications(): Promise<PermissionStatus>;
  openNotificationSettings(): Promise<void>;
  hasExactAlarmAccess(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  getMicrophoneStatus(): Promise<PermissionStatus>;
  requestMicrophone(): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
}
