import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/notes/Badge";
import { ExclamationTriangleIcon } from "@/components/ui/icons";
import type { Reminder } from "@/domain/reminders/reminder";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatReminder } from "@/i18n/reminderLabels";
import { colours } from "@/theme";

import { STRENGTH_ICONS } from "./strengthIcons";

const WARNING_PROPS = { icon: ExclamationTriangleIcon, colour: colours.warning, fillColour: colours.noteText };

interface ReminderBadgesProps {
  reminder: Reminder;
  colour: string;
  onEdit?: () => void;
}

/** The time of an active reminder, followed by its warning if it has one. */
export function ReminderBadges({ reminder, colour, onEdit }: ReminderBadgesProps) {
  const { t } = useTranslation();
  const label = formatReminder(reminder, useCurrentMinute(), useServices().locale.getPreferences());
  const accessibleName = `${t(`reminders.untitled.${reminder.strength}`)}, ${label}`;

  return (
    <>
      <Badge
        icon={STRENGTH_ICONS[reminder.strength]}
        label={label}
        accessibleName={accessibleName}
        colour={colour}
        onPress={onEdit}
      />
      {reminder.hasScheduleError && <Badge {...WARNING_PROPS} label={t("reminders.scheduleError")} onPress={onEdit} />}
      {!reminder.hasScheduleError && !reminder.exact && (
        <Badge
          {...WARNING_PROPS}
          role="link"
          label={t("reminders.mayBeLate")}
          onPress={() => router.navigate("/exact-alarms")}
        />
      )}
    </>
  );
}
