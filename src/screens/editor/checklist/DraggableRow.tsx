import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";

import { Bars2Icon } from "@/components/ui/icons";
import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import type { NoteColour } from "@/domain/notes/note";
import { colours, notePalettes, radii, sizes, spacing, surfaces } from "@/theme";

import { ROW_HEIGHT } from "./rowStyles";

// The list's hooks render their caller again whenever its index changes, so only these two small components use them.

export function DraggableRow({ colour, children }: { colour: NoteColour; children: ReactNode }) {
  const isDragged = useIsActive();
  const draggedStyle = [surfaces.raised, styles.draggedRow, { backgroundColor: notePalettes[colour].background }];
  return <View style={[styles.row, isDragged && draggedStyle]}>{children}</View>;
}

/** A done line cannot be dragged. It keeps the handle's space, so that its text wraps as before. */
export function DragHandle({ line }: { line: ChecklistLine }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  if (line.done) return <View style={styles.handle} />;
  return (
    <Pressable
      role="button"
      aria-label={t("editor.reorderLine", { text: line.text })}
      // TalkBack cannot drag. It offers Move up and Move down on the line's text instead.
      importantForAccessibility="no"
      onPressIn={startDrag}
      style={styles.handle}
    >
      <Bars2Icon size={20} color={colours.noteTextDone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingEnd: spacing.xs },
  draggedRow: { borderRadius: radii.control },
  handle: { width: sizes.touchTarget, height: ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
});
