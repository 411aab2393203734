import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { retrySave } from "@/store/lifecycleThunks";
import { spacing } from "@/theme";

import { Toast } from "./Toast";
import { Banner } from "./ui/Banner";
import { Page, type PageProps } from "./ui/Page";

interface ScreenProps extends PageProps {
  header: ReactNode;
  footer?: ReactNode;
}

/** The frame of every route: header, failed-save banner, content with the toast over it, and footer. */
export function Screen({ header, footer, children, isFullWidth, avoidsKeyboard = false }: ScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasWriteError = useAppSelector((state) => state.storage.hasWriteError);
  const retryAction = { label: t("errors.retry"), onPress: () => dispatch(retrySave()) };

  return (
    <Page isFullWidth={isFullWidth} avoidsKeyboard={avoidsKeyboard}>
      {header}
      {isFocused && hasWriteError && <Banner hasMargin message={t("errors.writeFailed")} action={retryAction} />}
      <View style={styles.content}>
        {children}
        {isFocused && <Toast followsKeyboard={!avoidsKeyboard} />}
      </View>
      {footer ?? <View style={styles.bottomMargin} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  bottomMargin: { height: spacing.md },
});
