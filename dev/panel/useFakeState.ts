import { useSyncExternalStore } from "react";

import type { ObservableState } from "~/test/fakes/ObservableState";

/** Returns the state of `fake`, and renders again when it changes. */
export function useFakeState<State extends object>({ state }: { state: ObservableState<State> }): State {
  return useSyncExternalStore(state.subscribe, state.get);
}
