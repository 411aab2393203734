import { useCallback, useSyncExternalStore } from "react";

import { getStartOfMinute } from "@/domain/time/localTime";

import { useServices } from "./useServices";

/** Returns the start of the current minute, and renders again when it changes. */
export function useCurrentMinute(): Date {
  const { clock } = useServices();
  const subscribe = useCallback((listener: () => void) => clock.subscribe(listener), [clock]);
  return new Date(useSyncExternalStore(subscribe, () => getStartOfMinute(clock.getNow()).getTime()));
}
