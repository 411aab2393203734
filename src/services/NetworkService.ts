import type { Unsubscribe } from "./subscription";

export interface NetworkService {
  /** Calls `listener` with the current state, and again on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
