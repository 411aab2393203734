import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { useIsHeightCompact } from "@/hooks/useIsHeightCompact";
import { colours, surfaces } from "@/theme";

import type { IconComponent } from "./icons";

const PULSE_ANIMATION = {
  animationName: { to: { transform: [{ scale: 1.1 }] } },
  animationDuration: 700,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} as const;

interface HaloIconProps {
  icon: IconComponent;
  isPulsing?: boolean;
}

/** The illustration of a full-screen message: an icon on an indigo tile inside two translucent rings. */
export function HaloIcon({ icon: Icon, isPulsing = false }: HaloIconProps) {
  const isAnimated = !useReducedMotion() && isPulsing;
  const isHeightCompact = useIsHeightCompact();
  const tile = (
    <View style={[styles.tile, surfaces.primary]}>
      <Icon size={46} color={colours.textPrimary} />
    </View>
  );
  if (isHeightCompact) return tile;

  return (
    <View style={styles.illustration}>
      <Animated.View style={[styles.outerRing, isAnimated && PULSE_ANIMATION]}>
        <View style={styles.innerRing} />
      </Animated.View>
      {tile}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 156, height: 156, alignItems: "center", justifyContent: "center" },
  outerRing: {
    position: "absolute",
    inset: 0,
    padding: 16,
    borderRadius: 62,
    backgroundColor: colours.primaryTint,
    opacity: 0.7,
  },
  innerRing: { flex: 1, borderRadius: 46, backgroundColor: colours.primaryTint },
  tile: { width: 96, height: 96, alignItems: "center", justifyContent: "center", borderRadius: 32 },
});
