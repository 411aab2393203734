import type * as AdLibrary from "react-native-google-mobile-ads";

import type { AdEvent, AdSlot } from "@/services/AdSlot";

import { getAppConfig } from "./appConfig";

/** Evaluating the library creates its native modules, which the first render and a start without an activity do not need. */
function requireAdLibrary(): typeof AdLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("react-native-google-mobile-ads");
}

async function initializeAds(): Promise<boolean> {
  const { AdsConsent, MobileAds } = requireAdLibrary();
  // When the consent update fails, the consent of the previous launch still applies.
  const { canRequestAds } = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
  if (canRequestAds) await MobileAds().initialize();
  return canRequestAds;
}

export function createAndroidAdSlot(): AdSlot {
  const listeners = new Set<(event: AdEvent) => void>();
  const emitEvent = (event: AdEvent) => [...listeners].forEach((listener) => listener(event));
  let pendingLoad: Promise<boolean> | null = null;

  return {
    load() {
      // Concurrent calls share one result, so that only one consent form opens.
      pendingLoad ??= initializeAds().finally(() => {
        pendingLoad = null;
      });
      return pendingLoad;
    },

    Banner() {
      const { BannerAd, BannerAdSize } = requireAdLibrary();
      return (
        <BannerAd
          unitId={getAppConfig().extra.adBannerUnitId}
          size={BannerAdSize.BANNER}
          onAdLoaded={() => emitEvent("loaded")}
          onAdFailedToLoad={() => emitEvent("failed")}
        />
      );
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async isPrivacyOptionsRequired() {
      const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus } = requireAdLibrary();
      const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
      return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },

    async showPrivacyOptions() {
      const { AdsConsent } = requireAdLibrary();
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}
