import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ReminderSheet } from "@/components/reminders/ReminderSheet";
import { STRENGTH_ICONS } from "@/components/reminders/strengthIcons";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { ArrowPathIcon, BellIcon, ClockIcon } from "@/components/ui/icons";
import { Section } from "@/components/ui/Section";
import { TextButton } from "@/components/ui/TextButton";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import { resolveDraft } from "@/domain/reminders/reminderDraft";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatDayAndTime, formatRepeat } from "@/i18n/reminderLabels";

interface DraftReminderProps {
  draft: NoteDraft;
  onChange: (reminder: ReminderDraft | null) => void;
}

function ReminderChips({ reminder, onPress }: { reminder: ReminderDraft; onPress: () => void }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const preferences = useServices().locale.getPreferences();
  const { firstOccurrence } = resolveDraft(reminder, now);
  return (
    <>
      <Chip hasChevron icon={ClockIcon} label={formatDayAndTime(firstOccurrence, now, preferences)} onPress={onPress} />
      <Chip hasChevron icon={ArrowPathIcon} label={formatRepeat(reminder, preferences)} onPress={onPress} />
      <Chip
        hasChevron
        icon={STRENGTH_ICONS[reminder.strength]}
        label={t(`reminders.strengths.${reminder.strength}`)}
        onPress={onPress}
      />
    </>
  );
}

export function DraftReminder({ draft: { title, isChecklist, reminder }, onChange }: DraftReminderProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Section
      title={t("capture.preview.reminder")}
      action={reminder && <TextButton label={t("capture.preview.removeReminder")} onPress={() => onChange(null)} />}
    >
      <ChipGroup>
        {reminder ? (
          <ReminderChips reminder={reminder} onPress={openSheet} />
        ) : (
          <Chip icon={BellIcon} label={t("capture.preview.addReminder")} onPress={openSheet} />
        )}
      </ChipGroup>
      {isSheetOpen && (
        <ReminderSheet
          subtitle={title}
          existingDraft={reminder}
          reopenedTarget={isChecklist ? "checklist" : null}
          onSubmit={(editedReminder, closeSheet) => {
            onChange(editedReminder);
            closeSheet();
          }}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
