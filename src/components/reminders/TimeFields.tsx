import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { CalendarIcon, ClockIcon, type IconComponent } from "@/components/ui/icons";
import { REMINDER_PRESETS, resolvePreset } from "@/domain/reminders/reminderDraft";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatDate, formatTime } from "@/i18n/dateTimeFormats";
import { colours, getControlSurface, radii, sizes, spacing } from "@/theme";

interface PickerFieldProps {
  icon: IconComponent;
  label: string;
  value: string;
  onPress: () => void;
}

function PickerField({ icon: Icon, label, value, onPress }: PickerFieldProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={({ pressed }) => [styles.field, getControlSurface(false, pressed)]}
    >
      <Icon size={20} color={colours.link} />
      <AppText variant="body" style={styles.value}>
        {value}
      </AppText>
    </Pressable>
  );
}

/** The presets and the date and time fields of the reminder sheet. */
export function TimeFields({ fireAt, onChange }: { fireAt: Date; onChange: (fireAt: Date) => void }) {
  const { t } = useTranslation();
  const { clock, dateTimeDialogs, locale } = useServices();
  const now = useCurrentMinute();
  const preferences = locale.getPreferences();

  async function applyDialogResult(dialog: Promise<Date | null>): Promise<void> {
    const pickedDate = await dialog;
    if (pickedDate) onChange(pickedDate);
  }

  return (
    <>
      <ChipGroup>
        {REMINDER_PRESETS.filter((preset) => resolvePreset(preset, now) > now).map((preset) => (
          <Chip
            key={preset}
            label={t(`reminders.presets.${preset}`, { time: formatTime(resolvePreset(preset, now), preferences) })}
            onPress={() => onChange(resolvePreset(preset, clock.getNow()))}
          />
        ))}
      </ChipGroup>
      <View style={styles.fields}>
        <PickerField
          icon={CalendarIcon}
          label={t("reminders.date")}
          value={formatDate(fireAt, "date", preferences)}
          onPress={() => applyDialogResult(dateTimeDialogs.pickDate(fireAt, now))}
        />
        <PickerField
          icon={ClockIcon}
          label={t("reminders.time")}
          value={formatTime(fireAt, preferences)}
          onPress={() => applyDialogResult(dateTimeDialogs.pickTime(fireAt))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.xs },
  field: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: 14,
    borderRadius: radii.card,
  },
  value: { flex: 1 },
});
