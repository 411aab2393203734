import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { colours, spacing } from "@/theme";

import { AppText } from "./AppText";

interface MessageViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An illustrated empty, error or explanatory state, centred in the available space. */
export function MessageView({ illustration, title, message, children }: MessageViewProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration}
      <AppText role="heading" variant="sheetTitle" isCentred style={styles.title}>
        {title}
      </AppText>
      <AppText variant="body" colour={colours.textSecondary} isCentred style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.lg },
  title: { marginTop: spacing.md },
  message: { maxWidth: 310 },
});
