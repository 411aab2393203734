import { StyleSheet } from "react-native";

import { colours } from "./colours";

export const surfaces = StyleSheet.create({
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
