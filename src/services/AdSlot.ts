import type { ComponentType } from "react";

import type { Unsubscribe } from "./subscription";

export const AD_BANNER_SIZE = { width: 320, height: 50 };

export type AdEvent = "loaded" | "failed";

export interface AdSlot {
  /** Gathers consent and initialises the ad SDK. Resolves to true when `Banner` may be mounted. */
  load(): Promise<boolean>;
  /** The SDK's own view, of `AD_BANNER_SIZE`. Mounting it requests an ad. */
  Banner: ComponentType;
  /** Reports the result of each request that `Banner` makes, including refreshes. */
  subscribe(listener: (event: AdEvent) => void): Unsubscribe;
  isPrivacyOptionsRequired(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
}
