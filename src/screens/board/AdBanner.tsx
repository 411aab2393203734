import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { AD_BANNER_SIZE } from "@/services/AdSlot";
import { colours, spacing } from "@/theme";

const AD_TIMEOUT_MS = 10_000;

type AdStatus = "initialising" | "requesting" | "loaded" | "collapsed";

/** One attempt to show the ad. The height is reserved from the start, so that the ad never appears under a finger. */
function AdAttempt({ isOnline }: { isOnline: boolean }) {
  const { t } = useTranslation();
  const { adSlot } = useServices();
  const [status, setStatus] = useState<AdStatus>("initialising");

  useEffect(() => {
    if (!isOnline) return;
    adSlot.load().then(
      (canRequestAds) => setStatus((current) => (canRequestAds && current !== "collapsed" ? "requesting" : "collapsed")),
      () => setStatus("collapsed"),
    );
    return adSlot.subscribe((event) => setStatus(event === "loaded" ? "loaded" : "collapsed"));
  }, [adSlot, isOnline]);

  useEffect(() => {
    if (status === "loaded" || status === "collapsed") return;
    const timeoutId = setTimeout(() => setStatus("collapsed"), AD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  if (status === "collapsed") return null;
  return (
    <View role="complementary" aria-label={t("board.advertisement")} style={styles.slot}>
      <View style={styles.banner}>{status !== "initialising" && <adSlot.Banner />}</View>
    </View>
  );
}

/** Takes no space while offline, and starts a new attempt when the connection returns. */
export const AdBanner = memo(function AdBanner() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline === false ? null : <AdAttempt isOnline={isOnline === true} />;
});

const styles = StyleSheet.create({
  slot: { alignItems: "center", paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colours.divider },
  banner: AD_BANNER_SIZE,
});
