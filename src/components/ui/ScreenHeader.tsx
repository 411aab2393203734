import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { navigateBack } from "@/navigation/routes";
import { sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ChevronLeftIcon, XMarkIcon } from "./icons";

interface ScreenHeaderProps {
  title?: string;
  navigationType?: "back" | "close";
  onNavigate?: () => void;
  /** Controls after the navigation button, for a header without a `title`. */
  children?: ReactNode;
}

export function HeaderBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

export function ScreenHeader({ title, navigationType = "back", onNavigate = navigateBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const icon = navigationType === "back" ? ChevronLeftIcon : XMarkIcon;
  return (
    <HeaderBar>
      <IconButton icon={icon} label={t(`common.${navigationType}`)} onPress={onNavigate} />
      {title === undefined ? (
        <View style={styles.controls}>{children}</View>
      ) : (
        <AppText role="heading" variant="header" isCentred numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
  title: { flex: 1, marginEnd: sizes.iconButton + spacing.sm },
  controls: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
});
