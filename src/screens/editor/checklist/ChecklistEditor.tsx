import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LinearTransition } from "react-native-reanimated";
import ReorderableList from "react-native-reorderable-list";

import { NoteChip } from "@/components/notes/NoteChip";
import { ChevronDownIcon } from "@/components/ui/icons";
import type { EditedNote } from "@/screens/editor/editedNote";
import { NoteHeader } from "@/screens/editor/NoteHeader";
import { motion, spacing } from "@/theme";

import { AddLineRow } from "./AddLineRow";
import { ChecklistProgress } from "./ChecklistProgress";
import { DoneHeaderRow } from "./DoneHeaderRow";
import { LineRow } from "./LineRow";
import { ADD_LINE_ITEM, DONE_HEADER_ITEM, useChecklistItems } from "./useChecklistItems";
import { useCollapsedStart } from "./useCollapsedStart";
import { useLineFocus } from "./useLineFocus";
import { useLineReordering } from "./useLineReordering";
import { useScrollToFocus } from "./useScrollToFocus";

const ROW_TRANSITION = LinearTransition.duration(motion.medium.duration);
const DRAGGED_ROW_STYLE = { opacity: 1, transform: [{ scale: 0.97 }] };

function getItemKey(item: string): string {
  return item;
}

/** Every list prop keeps its identity when a line is marked done, so that only that row renders again. */
export function ChecklistEditor({ note, initialLineId }: { note: EditedNote; initialLineId?: string }) {
  const { t } = useTranslation();
  const [isDoneExpanded, setIsDoneExpanded] = useState(true);
  const { items: allItems, setIsDragging, freezeForAnimation } = useChecklistItems(note.noteId, isDoneExpanded);
  const { items, hiddenCount, expandItems } = useCollapsedStart(allItems, initialLineId);
  const { focus, setFocus, clearFocus, focusNewLine, endEditing } = useLineFocus(note.noteId, initialLineId);
  const reorderProps = useLineReordering(note.noteId, items, setIsDragging);
  const scrollProps = useScrollToFocus(items, focus);

  const [firstItem = ADD_LINE_ITEM] = items;
  const header = useMemo(() => {
    const focusFirstLine = () => (firstItem === ADD_LINE_ITEM ? focusNewLine() : setFocus({ lineId: firstItem }));
    function showEarlierLines(): void {
      endEditing();
      expandItems();
    }
    return (
      <NoteHeader note={note} onTitleFocus={clearFocus} onTitleEnter={focusFirstLine}>
        <ChecklistProgress note={note} />
        {hiddenCount > 0 && (
          <NoteChip
            icon={ChevronDownIcon}
            label={t("editor.showEarlierLines", { count: hiddenCount })}
            colour={note.colour}
            onPress={showEarlierLines}
          />
        )}
      </NoteHeader>
    );
  }, [t, note, firstItem, hiddenCount, setFocus, clearFocus, focusNewLine, endEditing, expandItems]);

  const renderItem = useCallback(
    ({ item }: { item: string }) => {
      if (item === ADD_LINE_ITEM) return <AddLineRow note={note} onPress={focusNewLine} />;
      if (item === DONE_HEADER_ITEM)
        return <DoneHeaderRow note={note} isExpanded={isDoneExpanded} onToggle={setIsDoneExpanded} />;
      const rowFocus = focus?.lineId === item ? focus : null;
      return <LineRow note={note} lineId={item} focus={rowFocus} onFocusLine={setFocus} onMarkDone={freezeForAnimation} />;
    },
    [note, isDoneExpanded, focus, setFocus, focusNewLine, freezeForAnimation],
  );

  return (
    <ReorderableList
      {...reorderProps}
      {...scrollProps}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      itemLayoutAnimation={ROW_TRANSITION}
      cellAnimations={DRAGGED_ROW_STYLE}
      shouldUpdateActiveItem
      initialNumToRender={13}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
