import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ReminderBadges } from "@/components/reminders/ReminderBadges";
import { AppText } from "@/components/ui/AppText";
import { MicrophoneIcon } from "@/components/ui/icons";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { Note } from "@/domain/notes/note";
import type { Reminder } from "@/domain/reminders/reminder";
import { formatDuration } from "@/i18n/dateTimeFormats";
import { notePalettes, spacing } from "@/theme";

import { Badge, BadgeGroup } from "./Badge";

interface CardFooterProps {
  note: Note;
  reminder: Reminder | undefined;
  doneCount: number;
  /** 0 for a text note. */
  totalCount: number;
}

/** A card's badges and progress. Memoised, because they do not change with a search. */
export const CardFooter = memo(function CardFooter({ note, reminder, doneCount, totalCount }: CardFooterProps) {
  const { t } = useTranslation();
  const { accent } = notePalettes[note.colour];
  const hasAudio = note.audioPath !== null;
  return (
    <>
      {(hasAudio || reminder) && (
        <BadgeGroup>
          {hasAudio && (
            <Badge
              icon={MicrophoneIcon}
              label={note.audioDurationSec === null ? t("board.filters.voice") : formatDuration(note.audioDurationSec)}
              colour={accent}
            />
          )}
          {reminder && <ReminderBadges reminder={reminder} colour={accent} />}
        </BadgeGroup>
      )}
      {totalCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar value={doneCount} maxValue={totalCount} colour={accent} />
          <AppText variant="badge" colour={accent}>{`${doneCount}/${totalCount}`}</AppText>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.xs, marginRight: 10 },
});
