import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { colours, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { CheckIcon, type IconComponent } from "./icons";

export interface ListRowProps {
  icon: IconComponent;
  label: string;
  description?: string;
  colour?: string;
  descriptionColour?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
}

export function ListRow({
  icon: Icon,
  label,
  description,
  colour = colours.textPrimary,
  descriptionColour = colours.textSecondary,
  children,
  onPress,
  isChecked,
}: ListRowProps) {
  const content = (
    <>
      <Icon size={21} color={colour} />
      <View style={styles.text}>
        <AppText variant="body" colour={colour}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" colour={descriptionColour}>
            {description}
          </AppText>
        )}
      </View>
      {children}
      {isChecked && <CheckIcon size={22} color={colours.link} strokeWidth={2.2} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colours.controlFill },
  text: { flex: 1 },
});
