import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colours, sizes, spacing, surfaces } from "@/theme";

import { AppText } from "./AppText";

export interface PageProps {
  children: ReactNode;
  /** Uses the whole width of a wide screen. */
  isFullWidth?: boolean;
  /** Shrinks the page to the area above the keyboard. */
  avoidsKeyboard?: boolean;
}

/** Draws the background edge to edge, and keeps `children` inside the safe area. */
export function Page({ children, isFullWidth = false, avoidsKeyboard = false }: PageProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[styles.fill, surfaces.page]}>
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={[styles.fill, safeArea, !isFullWidth && styles.centredColumn]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A page's scrolling column of sections. */
export function PageContent({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

/** A page's column of buttons. */
export function PageActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

/** A caption above the buttons of `PageActions`. */
export function ActionHint({ text }: { text: string }) {
  return (
    <AppText variant="caption" colour={colours.textSecondary} isCentred style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centredColumn: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md },
  hint: { marginVertical: spacing.xs },
  actions: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
