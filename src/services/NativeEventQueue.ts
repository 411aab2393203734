import type { NativeEvent } from "@/domain/events/nativeEvent";

import type { Unsubscribe } from "./subscription";

export interface NativeEventQueue {
  /** Returns every unacknowledged event, oldest first. */
  readEvents(): Promise<NativeEvent[]>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  /** Calls `listener` after events were appended. */
  subscribe(listener: () => void): Unsubscribe;
}
