import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { NoteCard, type NoteCardProps } from "./NoteCard";

const MIN_COLUMN_COUNT = 2;
const MIN_WIDE_COLUMN_WIDTH = 200;

interface NoteGridProps extends Omit<NoteCardProps, "noteId"> {
  noteIds: string[];
}

function getColumnCount(gridWidth: number): number {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_WIDE_COLUMN_WIDTH));
}

export function NoteGrid({ noteIds, ...cardProps }: NoteGridProps) {
  const listRef = useRef<FlashListRef<string>>(null);
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  const firstNoteId = noteIds[0];

  // A new note, or a new search, puts a different card first.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstNoteId]);

  return (
    <View style={styles.grid} onLayout={(event) => setColumnCount(getColumnCount(event.nativeEvent.layout.width))}>
      <FlashList
        ref={listRef}
        masonry
        numColumns={columnCount}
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
