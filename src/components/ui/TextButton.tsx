import { Pressable, StyleSheet } from "react-native";

import { colours, sizes, spacing, surfaces } from "@/theme";

import { AppText } from "./AppText";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  colour?: string;
}

/** A text-only button for the end of a row. */
export function TextButton({ label, onPress, colour = colours.link }: TextButtonProps) {
  return (
    <Pressable
      role="button"
      hitSlop={{ left: spacing.sm, right: spacing.lg }}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && surfaces.pressed]}
    >
      <AppText variant="action" colour={colour}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: spacing.xl, alignItems: "flex-end", justifyContent: "center" },
});
