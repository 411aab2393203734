import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { countLines } from "@/domain/checklist/lineOrder";
import { getCardRows } from "@/domain/notes/getCardRows";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectLines, selectNote } from "@/store/notes/noteSelectors";
import { selectNoteReminders } from "@/store/reminders/reminderSelectors";
import { colours, spacing } from "@/theme";

import { CardContent } from "./CardContent";
import { CardFooter } from "./CardFooter";
import { FoldedCard } from "./FoldedCard";
import { HighlightedText } from "./HighlightedText";

export interface NoteCardProps {
  noteId: string;
  searchTerms?: readonly string[];
  onPress: (noteId: string) => void;
  onLongPress?: (noteId: string) => void;
}

export const NoteCard = memo(function NoteCard({ noteId, searchTerms = [], onPress, onLongPress }: NoteCardProps) {
  const { t } = useTranslation();
  const note = useAppSelector((state) => selectNote(state, noteId));
  const lines = useAppSelector((state) => selectLines(state, noteId));
  const reminder = useAppSelector((state) => selectNoteReminders(state, noteId)[0]);
  if (!note) return null;

  const { doneCount } = countLines(lines);
  const rows = getCardRows(note, lines, searchTerms);
  const totalCount = note.isChecklist ? lines.length : 0;
  const hasAudio = note.audioPath !== null;
  const placeholderTitle = reminder
    ? t(`reminders.untitled.${reminder.requestedStrength}`)
    : t(hasAudio ? "voice.title" : "board.card.emptyNote");
  const title = note.title.trim() || (note.isChecklist || rows.length > 0 ? "" : placeholderTitle);
  const nameParts = [
    title,
    ...rows.map((row) => row.text),
    totalCount > 0 && t("board.card.progress", { doneCount, totalCount }),
    hasAudio && t("board.card.hasRecording"),
    reminder && t("board.card.hasReminder"),
  ];

  return (
    <Pressable
      role="button"
      aria-label={nameParts.filter(Boolean).join(", ") || t("board.card.emptyChecklist")}
      accessibilityActions={onLongPress && [{ name: "longpress", label: t("board.card.options") }]}
      onAccessibilityAction={() => onLongPress?.(noteId)}
      onPress={() => onPress(noteId)}
      onLongPress={onLongPress && (() => onLongPress(noteId))}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <FoldedCard colour={note.colour} style={styles.card}>
        {title !== "" && (
          <AppText variant="strong" colour={colours.noteText} numberOfLines={3}>
            <HighlightedText text={title} terms={searchTerms} />
          </AppText>
        )}
        <CardContent note={note} lines={lines} rows={rows} searchTerms={searchTerms} />
        <CardFooter note={note} reminder={reminder} doneCount={doneCount} totalCount={totalCount} />
      </FoldedCard>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { margin: spacing.md / 2 },
  pressed: { opacity: 0.9, transform: [{ scale: 0.98 }] },
  card: { minHeight: 64, gap: spacing.sm, padding: 14, paddingBottom: 17 },
});
