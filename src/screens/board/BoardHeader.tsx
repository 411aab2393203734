import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Cog6ToothIcon, MagnifyingGlassIcon } from "@/components/ui/icons";
import { HeaderBar } from "@/components/ui/ScreenHeader";

import { NotificationsBlockedBanner, RecoveryBanner } from "./BoardBanners";

export function BoardHeader({ hasNotes }: { hasNotes: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <HeaderBar>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
          {t("board.title")}
        </AppText>
        {hasNotes && (
          <IconButton icon={MagnifyingGlassIcon} label={t("search.title")} onPress={() => router.navigate("/search")} />
        )}
        <IconButton icon={Cog6ToothIcon} label={t("settings.title")} onPress={() => router.navigate("/settings")} />
      </HeaderBar>
      <RecoveryBanner />
      <NotificationsBlockedBanner />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
