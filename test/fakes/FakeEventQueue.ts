import type { NativeEvent, NativeEventPayload } from "@/domain/events/nativeEvent";
import type { Clock } from "@/services/Clock";
import type { NativeEventQueue } from "@/services/NativeEventQueue";
import type { Unsubscribe } from "@/services/subscription";

import { Emitter } from "./Emitter";
import { ObservableState } from "./ObservableState";

export class FakeEventQueue implements NativeEventQueue {
  readonly state = new ObservableState({ events: [] as NativeEvent[], appendedCount: 0 });
  private readonly appends = new Emitter();

  constructor(private readonly clock: Clock) {}

  async readEvents(): Promise<NativeEvent[]> {
    return this.state.get().events;
  }

  async acknowledgeEvents(eventIds: string[]): Promise<void> {
    this.state.update({ events: this.state.get().events.filter((event) => !eventIds.includes(event.id)) });
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.appends.subscribe(listener);
  }

  appendEvent(payload: NativeEventPayload): void {
    const { events, appendedCount } = this.state.get();
    const event = { ...payload, id: `event-${appendedCount + 1}`, timestampMs: this.clock.getNow().getTime() };
    this.state.update({ events: [...events, event], appendedCount: appendedCount + 1 });
    this.appends.emit();
  }
}
