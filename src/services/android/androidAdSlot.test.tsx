import { render } from "@testing-library/react-native";
import { AdsConsent, BannerAd, MobileAds } from "react-native-google-mobile-ads";

import { createAndroidAdSlot } from "./androidAdSlot";

jest.mock("react-native-google-mobile-ads", () => {
  const initialize = jest.fn();
  return {
    AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn() },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: "REQUIRED" },
    BannerAd: jest.fn(() => null),
    BannerAdSize: { BANNER: "BANNER" },
    MobileAds: () => ({ initialize }),
  };
});
jest.mock("./appConfig", () => ({ getAppConfig: () => ({ extra: { adBannerUnitId: "ca-app-pub-1/2" } }) }));

beforeEach(() => jest.clearAllMocks());

it("initialises the SDK when consent allows ad requests", async () => {
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: true });

  await expect(createAndroidAdSlot().load()).resolves.toBe(true);

  expect(MobileAds().initialize).toHaveBeenCalledTimes(1);
});

it("does not initialise the SDK without consent", async () => {
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: false });

  await expect(createAndroidAdSlot().load()).resolves.toBe(false);

  expect(MobileAds().initialize).not.toHaveBeenCalled();
});

it.each([true, false])("uses the stored canRequestAds=%s when the consent update fails", async (canRequestAds) => {
  AdsConsent.gatherConsent.mockRejectedValue(new Error("consent-update-failed"));
  AdsConsent.getConsentInfo.mockResolvedValue({ canRequestAds });

  await expect(createAndroidAdSlot().load()).resolves.toBe(canRequestAds);
});

it("gathers consent once for concurrent loads", async () => {
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: true });
  const adSlot = createAndroidAdSlot();

  await Promise.all([adSlot.load(), adSlot.load()]);

  expect(AdsConsent.gatherConsent).toHaveBeenCalledTimes(1);
});

it("gathers consent again after a load that resolved to false", async () => {
  AdsConsent.gatherConsent.mockResolvedValueOnce({ canRequestAds: false }).mockResolvedValueOnce({ canRequestAds: true });
  const adSlot = createAndroidAdSlot();
  await adSlot.load();

  await expect(adSlot.load()).resolves.toBe(true);
});

it("requests a fixed-size banner for the configured unit id", async () => {
  const { Banner } = createAndroidAdSlot();

  await render(<Banner />);

  expect(BannerAd.mock.lastCall[0]).toMatchObject({ unitId: "ca-app-pub-1/2", size: "BANNER" });
});

it.each([
  ["onAdLoaded", "loaded"],
  ["onAdFailedToLoad", "failed"],
])("reports the banner's %s as %s", async (callbackName, expectedEvent) => {
  const adSlot = createAndroidAdSlot();
  const listener = jest.fn();
  adSlot.subscribe(listener);
  await render(<adSlot.Banner />);

  BannerAd.mock.lastCall[0][callbackName]();

  expect(listener).toHaveBeenCalledWith(expectedEvent);
});

it.each([
  ["REQUIRED", true],
  ["NOT_REQUIRED", false],
  ["UNKNOWN", false],
])("maps the privacy options status %s to %s", async (privacyOptionsRequirementStatus, expectedResult) => {
  AdsConsent.getConsentInfo.mockResolvedValue({ privacyOptionsRequirementStatus });

  await expect(createAndroidAdSlot().isPrivacyOptionsRequired()).resolves.toBe(expectedResult);
});
