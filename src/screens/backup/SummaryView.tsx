import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { IconComponent } from "@/components/ui/icons";
import { PageContent } from "@/components/ui/Page";
import { colours, radii, spacing, surfaces } from "@/theme";

interface SummaryViewProps {
  icon: IconComponent;
  title: string;
  message: string;
  children: ReactNode;
}

/** A compact heading above sections, which keeps them in view on a small phone. */
export function SummaryView({ icon: Icon, title, message, children }: SummaryViewProps) {
  return (
    <PageContent>
      <View aria-live="polite" style={styles.heading}>
        <View style={[styles.tile, surfaces.primary, surfaces.glowing]}>
          <Icon size={28} color={colours.textPrimary} />
        </View>
        <View style={styles.text}>
          <AppText role="heading" variant="sheetTitle">
            {title}
          </AppText>
          <AppText variant="card" colour={colours.textSecondary}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </PageContent>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.lg, paddingVertical: spacing.md },
  tile: { width: 60, height: 60, alignItems: "center", justifyContent: "center", borderRadius: radii.card },
  text: { flex: 1, gap: 2 },
});
