import type { Unsubscribe } from "./subscription";

export interface AppLifecycle {
  /** Calls `listener` when the app enters (`isActive` true) or leaves the foreground. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
  /** True when the phone's time zone differs from the one that the JavaScript runtime cached at start. */
  hasTimeZoneChanged(): boolean;
  reloadRuntime(): Promise<void>;
}
