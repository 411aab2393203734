import type { PermissionService, PermissionStatus } from "@/services/PermissionService";

import type { FakeLifecycle } from "./FakeLifecycle";
import { ObservableState } from "./ObservableState";

export type RuntimePermission = "notifications" | "microphone";
export type SettingsPage = "notifications" | "exactAlarms" | "app";

interface PermissionState extends Record<RuntimePermission, PermissionStatus> {
  exactGranted: boolean;
  openSettingsPage: SettingsPage | null;
}

export class FakePermissionService implements PermissionService {
  readonly state = new ObservableState<PermissionState>({
    notifications: "requestable",
    microphone: "requestable",
    exactGranted: true,
    openSettingsPage: null,
  });

  /** Resolves to the user's response to the system prompt. */
  showPrompt: (permission: RuntimePermission) => Promise<PermissionStatus> = async () => "granted";

  constructor(private readonly lifecycle: FakeLifecycle) {}

  async getNotificationStatus(): Promise<PermissionStatus> {
    return this.state.get().notifications;
  }

  requestNotifications(): Promise<PermissionStatus> {
    return this.requestPermission("notifications");
  }

  async openNotificationSettings(): Promise<void> {
    this.openSettings("notifications");
  }

  async hasExactAlarmAccess(): Promise<boolean> {
    return this.state.get().exactGranted;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openSettings("exactAlarms");
  }

  async getMicrophoneStatus(): Promise<PermissionStatus> {
    return this.state.get().microphone;
  }

  requestMicrophone(): Promise<PermissionStatus> {
    return this.requestPermission("microphone");
  }

  async openAppSettings(): Promise<void> {
    this.openSettings("app");
  }

  /** Closes the system settings page and resumes the app. */
  returnFromSettings(): void {
    this.state.update({ openSettingsPage: null });
    this.lifecycle.setActive(true);
  }

  private openSettings(page: SettingsPage): void {
    this.state.update({ openSettingsPage: page });
    this.lifecycle.setActive(false);
  }

  private async requestPermission(permission: RuntimePermission): Promise<PermissionStatus> {
    if (this.state.get()[permission] === "requestable") this.state.update({ [permission]: await this.showPrompt(permission) });
    return this.state.get()[permission];
  }
}
