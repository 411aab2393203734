import { OverlayWindow } from "@/components/ui/OverlayWindow";
import { TEST_ALARM } from "@/domain/reminders/osAlarmIds";
import { useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { selectIsAlarmRinging, selectRingingAlarms } from "@/store/reminders/reminderSelectors";

import { ReminderAlarmCard, TestAlarmCard } from "./AlarmCard";
import { RingingScreen } from "./RingingScreen";

/** Covers the app while an alarm rings. Several alarms are shown one after another, earliest first. */
export function RingingOverlay() {
  const { launch } = useServices();
  const [reminder, ...otherReminders] = useAppSelector(selectRingingAlarms);
  const isAlarmRinging = useAppSelector(selectIsAlarmRinging);
  if (!isAlarmRinging) return null;

  const schedulerKey = reminder ? { reminderId: reminder.id, osAlarmId: reminder.osAlarmId } : TEST_ALARM;
  return (
    <OverlayWindow onRequestClose={() => launch.returnToCaller()}>
      <RingingScreen key={schedulerKey.reminderId} schedulerKey={schedulerKey} otherAlarmCount={otherReminders.length}>
        {reminder ? <ReminderAlarmCard reminder={reminder} /> : <TestAlarmCard />}
      </RingingScreen>
    </OverlayWindow>
  );
}
