import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CheckboxMark } from "@/components/notes/CheckboxMark";
import { FoldedCard } from "@/components/notes/FoldedCard";
import { AppText } from "@/components/ui/AppText";
import type { NoteColour } from "@/domain/notes/note";
import type { Reminder } from "@/domain/reminders/reminder";
import { getTargetDoneAt } from "@/domain/reminders/targetLines";
import { isSameLocalDate } from "@/domain/time/localTime";
import { useAppSelector } from "@/hooks/useAppStore";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatTime } from "@/i18n/dateTimeFormats";
import { formatOccurrence } from "@/i18n/reminderLabels";
import { selectNote } from "@/store/notes/noteSelectors";
import { selectReminderTitle, selectTargetLines } from "@/store/reminders/reminderSelectors";
import { selectReminderDetail } from "@/store/reminders/selectScheduleRequests";
import { colours, notePalettes, spacing } from "@/theme";

interface AlarmCardProps {
  colour?: NoteColour;
  title: string;
  detail: string;
  /** Undefined unless the alarm is on a line. */
  isLineDone?: boolean;
}

function AlarmCard({ colour = "yellow", title, detail, isLineDone }: AlarmCardProps) {
  const { accent } = notePalettes[colour];
  return (
    <FoldedCard colour={colour} style={styles.card}>
      {detail !== "" && (
        <AppText variant="label" colour={accent} numberOfLines={2}>
          {detail}
        </AppText>
      )}
      <View style={styles.titleRow}>
        {isLineDone !== undefined && <CheckboxMark isChecked={isLineDone} colour={accent} />}
        <AppText variant="sheetTitle" colour={colours.noteText} numberOfLines={5} style={styles.title}>
          {title}
        </AppText>
      </View>
    </FoldedCard>
  );
}

export function ReminderAlarmCard({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const preferences = useServices().locale.getPreferences();
  const colour = useAppSelector((state) => selectNote(state, reminder.noteId)?.colour);
  const title = useAppSelector((state) => selectReminderTitle(state, reminder));
  const detail = useAppSelector((state) => selectReminderDetail(state, reminder));
  const doneAt = useAppSelector((state) => getTargetDoneAt(selectTargetLines(state, reminder)));
  const wasDoneToday = doneAt !== null && isSameLocalDate(new Date(doneAt), now);
  const dueAt = new Date(reminder.fireAt);

  return (
    <>
      <AlarmCard
        colour={colour}
        title={title}
        detail={wasDoneToday ? t("reminders.ringing.alreadyDone", { time: formatTime(new Date(doneAt), preferences) }) : detail}
        isLineDone={reminder.lineId === null ? undefined : doneAt !== null}
      />
      {dueAt < now && (
        <AppText variant="chip" colour={colours.textSecondary} isCentred>
          {t("reminders.ringing.due", { occurrence: formatOccurrence(dueAt, now, preferences) })}
        </AppText>
      )}
    </>
  );
}

export function TestAlarmCard() {
  const { t } = useTranslation();
  return <AlarmCard title={t("notifications.testAlarmTitle")} detail={t("notifications.testAlarmDetail")} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 20 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
