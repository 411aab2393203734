import { Pressable, StyleSheet } from "react-native";

import { colours, getControlSurface, getHitSlop, radii, sizes, surfaces } from "@/theme";

import type { IconComponent } from "./icons";

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: "outlined" | "primary" | "plain";
  colour?: string;
  isLarge?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, variant = "outlined", colour, isLarge = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={getHitSlop(sizes.iconButton)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isLarge && styles.large,
        variant === "plain" ? pressed && surfaces.pressed : getControlSurface(variant === "primary", pressed),
        variant === "primary" && surfaces.glowing,
      ]}
    >
      <Icon size={isLarge ? 24 : 20} color={colour ?? colours.textPrimary} strokeWidth={1.7} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  large: { width: sizes.button, height: sizes.button, borderRadius: radii.card },
});
