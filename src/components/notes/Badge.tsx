import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { IconComponent } from "@/components/ui/icons";
import { colours, getHitSlop, spacing, surfaces } from "@/theme";

const BADGE_HEIGHT = 24;

interface BadgeProps {
  icon: IconComponent;
  label: string;
  colour: string;
  fillColour?: string;
  accessibleName?: string;
  role?: "button" | "link";
  onPress?: () => void;
}

/** A small label on a note. */
export function Badge({
  icon: Icon,
  label,
  colour,
  fillColour = colours.noteControlFill,
  accessibleName,
  role = "button",
  onPress,
}: BadgeProps) {
  const content = (
    <>
      <Icon size={13} color={colour} strokeWidth={2} />
      <AppText variant="badge" colour={colour} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  const badgeStyle = [styles.badge, { backgroundColor: fillColour }];
  if (!onPress) return <View style={badgeStyle}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      hitSlop={{ top: getHitSlop(BADGE_HEIGHT), bottom: getHitSlop(BADGE_HEIGHT) }}
      onPress={() => onPress()}
      style={({ pressed }) => [badgeStyle, pressed && surfaces.pressed]}
    >
      {content}
    </Pressable>
  );
}

export function BadgeGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    minHeight: BADGE_HEIGHT,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingStart: 6,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: BADGE_HEIGHT / 2,
  },
  label: { flexShrink: 1 },
  group: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
