import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** Calls `onChange` when the app enters (`isActive` true) or leaves the foreground. */
export function useAppActiveChange(onChange: (isActive: boolean) => void): void {
  const { lifecycle } = useServices();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => lifecycle.subscribe((isActive) => handleChange(isActive)), [lifecycle]);
}
