import type { Unsubscribe } from "./subscription";

export interface Clock {
  getNow(): Date;
  /** Calls `listener` whenever the current minute can have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
