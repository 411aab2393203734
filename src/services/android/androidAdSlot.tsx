import { lazy, Suspense } from "react";

import type { AdEvent, AdSlot } from "@/services/AdSlot";

import { getAppConfig } from "./appConfig";

// Importing the library creates its native modules, which the first render and a start without an activity do not need.
const importAdLibrary = () => import("react-native-google-mobile-ads");

const BannerAd = lazy(async () => ({ default: (await importAdLibrary()).BannerAd }));

async function initializeAds(): Promise<boolean> {
  const { AdsConsent, MobileAds } = await importAdLibrary();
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

    Banner: () => (
      <Suspense>
        <BannerAd
          unitId={getAppConfig().extra.adBannerUnitId}
          size="BANNER"
          onAdLoaded={() => emitEvent("loaded")}
          onAdFailedToLoad={() => emitEvent("failed")}
        />
      </Suspense>
    ),

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async isPrivacyOptionsRequired() {
      const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus } = await importAdLibrary();
      const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
      return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },

    async showPrivacyOptions() {
      const { AdsConsent } = await importAdLibrary();
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}
