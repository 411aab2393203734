import type { Clock } from "@/services/Clock";
import type { Unsubscribe } from "@/services/subscription";

import { ObservableState } from "./ObservableState";

/** Runs at an offset from `Date.now()`, so it also follows Jest's fake timers. */
export class FakeClock implements Clock {
  readonly state = new ObservableState({ offsetMs: 0 });

  getNow(): Date {
    return new Date(Date.now() + this.state.get().offsetMs);
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.state.subscribe(listener);
  }

  /** Sets the time without delivering alarms; `FakeReminderScheduler.advanceTo` delivers them. */
  setNow(now: Date): void {
    this.state.update({ offsetMs: now.getTime() - Date.now() });
  }
}
