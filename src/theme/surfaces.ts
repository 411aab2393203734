import { StyleSheet } from "react-native";

import { colours } from "./colours";

/** A gradient with two stops shows bands on a dark background, so the opacity eases out over several. */
const GLOW_STOP_PERCENTAGES = [0, 15, 30, 45, 60, 75, 90, 100];

function createGlow(centre: string, peakOpacity: number): string {
  const stops = GLOW_STOP_PERCENTAGES.map((percentage) => {
    const alpha = Math.round(255 * peakOpacity * (1 - percentage / 100) ** 2);
    return `${colours.glow}${alpha.toString(16).padStart(2, "0")} ${percentage}%`;
  });
  return `radial-gradient(ellipse 105% 52% at ${centre}, ${stops.join(", ")})`;
}

export const surfaces = StyleSheet.create({
  page: {
    backgroundColor: colours.background,
    backgroundImage: `${createGlow("100% 0%", 0.25)}, ${createGlow("0% 100%", 0.15)}`,
  },
  outlined: { backgroundColor: colours.controlFill, borderColor: colours.controlBorder, borderWidth: 1 },
  outlinedPressed: { backgroundColor: colours.controlFillPressed, borderColor: colours.controlBorder, borderWidth: 1 },
  primary: { backgroundColor: colours.primary, borderColor: colours.primaryBorder, borderWidth: 1 },
  primaryPressed: { backgroundColor: colours.primaryPressed, borderColor: colours.primaryBorder, borderWidth: 1 },
  glowing: { boxShadow: "0 0 18px #4C66F54D" },
  raised: { boxShadow: "0 8px 24px #02040E59" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

export function getControlSurface(isPrimary: boolean, isPressed: boolean) {
  if (isPrimary) return isPressed ? surfaces.primaryPressed : surfaces.primary;
  return isPressed ? surfaces.outlinedPressed : surfaces.outlined;
}
