import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Cog6ToothIcon, MagnifyingGlassIcon } from "@/components/ui/icons";
import { HeaderBar } from "@/components/ui/ScreenHeader";
import { NOTE_FILTERS, type NoteFilter } from "@/store/notes/noteListSelectors";

import { NotificationsBlockedBanner, RecoveryBanner } from "./BoardBanners";

interface BoardHeaderProps {
  noteCount: number;
  filter: NoteFilter;
  onSelectFilter: (filter: NoteFilter) => void;
}

export function BoardHeader({ noteCount, filter, onSelectFilter }: BoardHeaderProps) {
  const { t } = useTranslation();
  const hasNotes = noteCount > 0;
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
      {hasNotes && (
        <ChipScroller>
          {NOTE_FILTERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`board.filters.${option}`, { count: noteCount })}
              isSelected={option === filter}
              onPress={() => onSelectFilter(option)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
