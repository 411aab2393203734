import type { Unsubscribe } from "@/services/subscription";

import { Emitter } from "./Emitter";

/** The immutable, JSON-serialisable state of one fake. `get` and `subscribe` suit `useSyncExternalStore`. */
export class ObservableState<State extends object> {
  private readonly changes = new Emitter();

  constructor(private state: State) {}

  get = (): State => this.state;

  subscribe = (listener: () => void): Unsubscribe => this.changes.subscribe(listener);

  update(changedFields: Partial<State>): void {
    this.state = { ...this.state, ...changedFields };
    this.changes.emit();
  }
}
