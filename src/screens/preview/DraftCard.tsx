import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { FoldedCard } from "@/components/notes/FoldedCard";
import { NoteTextInput } from "@/components/notes/NoteTextInput";
import { AppText } from "@/components/ui/AppText";
import { PencilIcon } from "@/components/ui/icons";
import type { NoteColour } from "@/domain/notes/note";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import { resolveDraft } from "@/domain/reminders/reminderDraft";
import { truncateText } from "@/domain/text/textLimits";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { formatTimeUntil } from "@/i18n/reminderLabels";
import { colours, notePalettes, sizes, spacing } from "@/theme";

import { LineChips } from "./LineChips";

const BODY_PREVIEW_LINE_COUNT = 8;
const BODY_PREVIEW_LENGTH = 1_000;

interface DraftCardProps {
  draft: NoteDraft;
  colour: NoteColour;
  onChange: (draft: NoteDraft) => void;
}

function Countdown({ reminder }: { reminder: ReminderDraft }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { firstOccurrence, error } = resolveDraft(reminder, now);
  return (
    <AppText variant="card" colour={colours.noteTextSecondary}>
      {error
        ? t(`reminders.errors.${error}`)
        : t(`capture.preview.firesIn.${reminder.strength}`, { duration: formatTimeUntil(firstOccurrence, now) })}
    </AppText>
  );
}

export function DraftCard({ draft, colour, onChange }: DraftCardProps) {
  const { t } = useTranslation();
  return (
    <FoldedCard colour={colour} style={styles.card}>
      <View>
        <NoteTextInput
          field="title"
          variant="noteTitle"
          colour={colour}
          aria-label={t("editor.title")}
          placeholder={t("capture.preview.titlePlaceholder")}
          onEnter={() => Keyboard.dismiss()}
          value={draft.title}
          onChangeText={(title) => onChange({ ...draft, title })}
          style={styles.title}
        />
        <View style={styles.editIcon}>
          <PencilIcon size={20} color={notePalettes[colour].accent} />
        </View>
      </View>
      {draft.body !== "" && (
        <AppText variant="body" colour={colours.noteText} numberOfLines={BODY_PREVIEW_LINE_COUNT}>
          {truncateText(draft.body, BODY_PREVIEW_LENGTH)}
        </AppText>
      )}
      {draft.isChecklist && (
        <LineChips lines={draft.lines} colour={colour} onChange={(lines) => onChange({ ...draft, lines })} />
      )}
      {draft.reminder && <Countdown reminder={draft.reminder} />}
    </FoldedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: sizes.notePadding, paddingTop: 10, paddingBottom: spacing.xl },
  title: { marginBottom: -spacing.xs, paddingTop: 9, paddingBottom: 9, paddingEnd: spacing.xxl },
  editIcon: { position: "absolute", top: 14, end: 0, pointerEvents: "none" },
});
