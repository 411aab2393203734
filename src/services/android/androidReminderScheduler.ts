import type { ReminderScheduler, ScheduleResult } from "@/services/ReminderScheduler";
import { remindersModule } from "~/modules/stickler/src/RemindersModule";

export const androidReminderScheduler: ReminderScheduler = {
  async schedule(request) {
    return JSON.parse(await remindersModule.schedule(JSON.stringify(request))) as ScheduleResult;
  },
  async rescheduleAll(requests) {
    return JSON.parse(await remindersModule.rescheduleAll(JSON.stringify(requests))) as ScheduleResult[];
  },
  cancel: (osAlarmId) => remindersModule.cancel(osAlarmId),
  snooze: (osAlarmId, until) => remindersModule.snooze(osAlarmId, until.getTime()),
  applyReminderAction: (osAlarmId, action) => remindersModule.applyReminderAction(osAlarmId, action),
};
