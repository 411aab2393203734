import type { NetworkService } from "@/services/NetworkService";
import type { Unsubscribe } from "@/services/subscription";

import { ObservableState } from "./ObservableState";

export class FakeNetworkService implements NetworkService {
  readonly state = new ObservableState({ isOnline: true });

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    const notifyListener = () => listener(this.state.get().isOnline);
    notifyListener();
    return this.state.subscribe(notifyListener);
  }
}
