import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colours, spacing } from "@/theme";

import { AppText } from "./AppText";

interface SectionProps {
  title: string;
  /** A `TextButton` at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={[styles.titleRow, Boolean(action) && styles.titleRowWithAction]}>
        <AppText role="heading" variant="label" colour={colours.textSecondary}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  // The action's touch target is 30 dp taller than the title.
  titleRowWithAction: { marginVertical: -15 },
});
