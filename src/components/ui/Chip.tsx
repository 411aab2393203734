import type { ReactNode } from "react";
import { Pressable, ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colours, getControlSurface, getHitSlop, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { ChevronDownIcon, type IconComponent } from "./icons";

const HIT_SLOP = getHitSlop(sizes.chip);

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  icon?: IconComponent;
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibleName,
  role = "button",
  isSelected = false,
  icon: Icon,
  hasChevron,
  style,
}: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, Icon && styles.withIcon, getControlSurface(isSelected, pressed), style]}
    >
      {Icon && <Icon size={18} color={colours.link} />}
      <AppText variant="chip" colour={isSelected || Icon ? colours.textPrimary : colours.textSecondary} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <ChevronDownIcon size={14} color={colours.textSecondary} />}
    </Pressable>
  );
}

/** Lays chips out in as many rows as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

/** Lays chips out in one row that scrolls from edge to edge. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  withIcon: { minHeight: sizes.largeChip },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: HIT_SLOP },
});
