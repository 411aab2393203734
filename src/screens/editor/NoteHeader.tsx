import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BadgeGroup } from "@/components/notes/Badge";
import { NoteTextInput } from "@/components/notes/NoteTextInput";
import { ReminderBadges } from "@/components/reminders/ReminderBadges";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNote } from "@/store/notes/noteSelectors";
import { selectActiveReminder } from "@/store/reminders/reminderSelectors";
import { notePalettes, sizes, spacing } from "@/theme";

import { AudioPlayerView } from "./audio/AudioPlayerView";
import type { EditedNote } from "./editedNote";
import { useNoteField } from "./useNoteField";

interface NoteHeaderProps {
  note: EditedNote;
  onTitleFocus?: () => void;
  onTitleEnter: () => void;
  children?: ReactNode;
}

/** The title, the note's own reminder and its recording. */
export function NoteHeader({
  note: { noteId, colour, openReminderSheet },
  onTitleFocus,
  onTitleEnter,
  children,
}: NoteHeaderProps) {
  const { t } = useTranslation();
  const titleProps = useNoteField(noteId, "title");
  const reminder = useAppSelector((state) => selectActiveReminder(state, { noteId, lineId: null }));
  const audioPath = useAppSelector((state) => selectNote(state, noteId)?.audioPath ?? null);
  const audioDurationSec = useAppSelector((state) => selectNote(state, noteId)?.audioDurationSec ?? null);
  const { accent } = notePalettes[colour];

  return (
    <View style={styles.header}>
      <NoteTextInput
        {...titleProps}
        variant="noteTitle"
        colour={colour}
        aria-label={t("editor.title")}
        placeholder={t("editor.title")}
        onEnter={onTitleEnter}
        onFocus={onTitleFocus}
        style={styles.title}
      />
      {reminder && (
        <BadgeGroup>
          <ReminderBadges reminder={reminder} colour={accent} onEdit={() => openReminderSheet(null)} />
        </BadgeGroup>
      )}
      {audioPath !== null && <AudioPlayerView audioPath={audioPath} storedDurationSec={audioDurationSec} accent={accent} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: sizes.notePadding, paddingTop: spacing.md, paddingBottom: spacing.sm },
  // The padding enlarges the touch target, and the margin takes it out of the layout again.
  title: { paddingTop: 9, paddingBottom: 9, marginBottom: -spacing.md },
});
