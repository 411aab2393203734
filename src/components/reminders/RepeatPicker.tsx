import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { type ReminderDraft, REPEAT_MODES, type RepeatMode } from "@/domain/reminders/reminder";
import { useServices } from "@/hooks/useServices";
import { formatWeekday, getOrderedWeekdays } from "@/i18n/dateTimeFormats";
import { sizes } from "@/theme";

interface RepeatPickerProps {
  draft: ReminderDraft;
  onChange: (draft: ReminderDraft) => void;
}

export function RepeatPicker({ draft, onChange }: RepeatPickerProps) {
  const { t } = useTranslation();
  const preferences = useServices().locale.getPreferences();
  const { weekdays } = draft;

  function selectRepeat(repeat: RepeatMode): void {
    if (repeat === draft.repeat) return;
    onChange({ ...draft, repeat, weekdays: repeat === "weekly" ? [new Date(draft.fireAt).getDay()] : [] });
  }

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    onChange({ ...draft, weekdays: weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday] });
  }

  return (
    <Section title={t("reminders.repeat")}>
      <ChipGroup>
        {REPEAT_MODES.map((repeat) => (
          <Chip
            key={repeat}
            role="radio"
            label={t(`reminders.repeatModes.${repeat}`)}
            isSelected={repeat === draft.repeat}
            onPress={() => selectRepeat(repeat)}
          />
        ))}
      </ChipGroup>
      {draft.repeat === "weekly" && (
        <View style={styles.weekdays}>
          {getOrderedWeekdays(preferences).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, "weekdayNarrow", preferences)}
              accessibleName={formatWeekday(weekday, "weekdayLong", preferences)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
              style={styles.weekday}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  weekdays: { maxWidth: 400, flexDirection: "row", justifyContent: "space-between", gap: 3 },
  weekday: { flex: 1, maxWidth: sizes.iconButton, minHeight: sizes.iconButton, paddingHorizontal: 0 },
});
