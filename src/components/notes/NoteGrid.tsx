import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/theme";

import { GridCell } from "./GridCell";
import { NoteCard, type NoteCardProps } from "./NoteCard";

/** Every narrower grid has the same columns as this one, so a phone needs no second render after layout. */
const MIN_GRID_WIDTH = 560;
const MIN_COLUMN_WIDTH = 200;
const DRAW_DISTANCE = 250;
/** Each keystroke renders every mounted card, so a search keeps fewer of them beyond the screen. */
const SEARCH_DRAW_DISTANCE = 50;
/** Four cards for each column fill a phone screen in one layout pass. */
const FIRST_LAYOUT_OPTIONS = { initialDrawBatchSize: 4 };

interface NoteGridProps extends Omit<NoteCardProps, "noteId"> {
  noteIds: string[];
}

/** Returns two columns on a phone, one with very large text, and more on a wide screen. */
function getColumnCount(gridWidth: number, fontScale: number): number {
  return Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))));
}

export function NoteGrid({ noteIds, ...cardProps }: NoteGridProps) {
  const listRef = useRef<FlashListRef<string>>(null);
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(MIN_GRID_WIDTH);
  const firstNoteId = noteIds[0];

  // A new note, or a new search, puts a different card first.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstNoteId]);

  return (
    <View style={styles.grid} onLayout={(event) => setGridWidth(Math.max(MIN_GRID_WIDTH, event.nativeEvent.layout.width))}>
      <FlashList
        ref={listRef}
        masonry
        CellRendererComponent={GridCell}
        numColumns={getColumnCount(gridWidth, fontScale)}
        drawDistance={cardProps.searchTerms ? SEARCH_DRAW_DISTANCE : DRAW_DISTANCE}
        overrideProps={FIRST_LAYOUT_OPTIONS}
        data={noteIds}
        keyExtractor={(noteId) => noteId}
        renderItem={({ item: noteId }) => <NoteCard noteId={noteId} {...cardProps} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  // Each card adds half of the grid gap as its margin.
  content: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.sm },
});
