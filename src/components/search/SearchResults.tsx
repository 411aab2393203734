import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";

import { NoteGrid } from "@/components/notes/NoteGrid";
import { NotesIllustration } from "@/components/notes/NotesIllustration";
import { AppText } from "@/components/ui/AppText";
import { MagnifyingGlassIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { parseSearchTerms } from "@/domain/search/matchNote";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectMatchingNoteIds } from "@/store/notes/noteListSelectors";
import { colours, spacing } from "@/theme";

interface SearchResultsProps {
  /** A blank query matches every note. */
  query: string;
  onNotePress: (noteId: string) => void;
}

export const SearchResults = memo(function SearchResults({ query, onNotePress }: SearchResultsProps) {
  const { t } = useTranslation();
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const noteIds = useAppSelector((state) => selectMatchingNoteIds(state, terms), shallowEqual);

  if (noteIds.length === 0) {
    const illustration = <NotesIllustration icon={MagnifyingGlassIcon} />;
    return (
      <MessageView illustration={illustration} title={t("search.noResults.title")} message={t("search.noResults.message")} />
    );
  }
  return (
    <>
      <AppText aria-live="polite" variant="label" colour={colours.textSecondary} style={styles.resultCount}>
        {t("search.resultCount", { count: noteIds.length })}
      </AppText>
      <NoteGrid noteIds={noteIds} searchTerms={terms} onPress={onNotePress} />
    </>
  );
});

const styles = StyleSheet.create({
  resultCount: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
});
