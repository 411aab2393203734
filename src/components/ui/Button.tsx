import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colours, getControlSurface, radii, sizes, spacing, surfaces } from "@/theme";

import { AppText } from "./AppText";
import type { IconComponent } from "./icons";

const LABEL_COLOURS = {
  primary: colours.textPrimary,
  secondary: colours.textPrimary,
  destructive: colours.danger,
  plain: colours.textSecondary,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOURS;
  icon?: IconComponent;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = "primary", icon: Icon, isDisabled = false, style }: ButtonProps) {
  const isPrimary = variant === "primary";
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        (variant !== "plain" || pressed) && getControlSurface(isPrimary, pressed),
        isDisabled ? surfaces.disabled : isPrimary && surfaces.glowing,
        style,
      ]}
    >
      {Icon && <Icon size={20} color={LABEL_COLOURS[variant]} strokeWidth={2} />}
      <AppText variant="strong" colour={LABEL_COLOURS[variant]} isCentred numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
