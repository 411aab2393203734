import type { ObservableState } from "~/test/fakes/ObservableState";

const KEY_PREFIX = "stickler.";

export function storeState(fakeName: string, state: object): void {
  localStorage.setItem(KEY_PREFIX + fakeName, JSON.stringify(state));
}

/** Restores each fake's state from `localStorage`, and stores every later change. */
export function persistStates(fakes: Record<string, { state: ObservableState<object> }>): void {
  for (const [fakeName, { state }] of Object.entries(fakes)) {
    state.update(JSON.parse(localStorage.getItem(KEY_PREFIX + fakeName) ?? "{}"));
    state.subscribe(() => storeState(fakeName, state.get()));
  }
}
