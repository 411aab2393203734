import type { LaunchRequest, LaunchService } from "@/services/LaunchService";
import type { Unsubscribe } from "@/services/subscription";

import { Emitter } from "./Emitter";
import { ObservableState } from "./ObservableState";

export class FakeLaunchService implements LaunchService {
  readonly state = new ObservableState({ returnCount: 0 });
  private readonly pendingRequests: LaunchRequest[] = [];
  private readonly enqueues = new Emitter();

  takeRequests(): LaunchRequest[] {
    return this.pendingRequests.splice(0);
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.enqueues.subscribe(listener);
  }

  returnToCaller(): void {
    this.state.update({ returnCount: this.state.get().returnCount + 1 });
  }

  sendRequest(request: LaunchRequest): void {
    this.pendingRequests.push(request);
    this.enqueues.emit();
  }
}
