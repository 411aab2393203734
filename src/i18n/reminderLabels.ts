import type { Reminder } from "@/domain/reminders/reminder";
import { DAY_MS, MINUTE_MS } from "@/domain/time/durations";
import { getStartOfDay } from "@/domain/time/localTime";
import type { LocalePreferences } from "@/services/LocaleService";

import { formatDate, formatLocalTime, formatTime, formatWeekday, getOrderedWeekdays } from "./dateTimeFormats";

import { i18n } from "./index";

const RELATIVE_DAYS: Record<number, "yesterday" | "today" | "tomorrow"> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };
const MAX_WEEKDAY_NAME_OFFSET = 6;

function getDayOffset(date: Date, now: Date): number {
  return Math.round((getStartOfDay(date).getTime() - getStartOfDay(now).getTime()) / DAY_MS);
}

/** Returns "Fri" within the next week, "15 Mar" within this year, and "15 Mar 2028" otherwise. */
function formatCalendarDay(date: Date, now: Date, preferences: LocalePreferences): string {
  const dayOffset = getDayOffset(date, now);
  if (dayOffset > 0 && dayOffset <= MAX_WEEKDAY_NAME_OFFSET) return formatDate(date, "weekdayShort", preferences);
  return formatDate(date, date.getFullYear() === now.getFullYear() ? "dayAndMonth" : "dateWithYear", preferences);
}

/** Returns a standalone label such as "Today 17:30" or "Fri 09:00". */
export function formatDayAndTime(date: Date, now: Date, preferences: LocalePreferences): string {
  const relativeDay = RELATIVE_DAYS[getDayOffset(date, now)];
  const day = relativeDay ? i18n.t(`time.day.${relativeDay}`) : formatCalendarDay(date, now, preferences);
  return `${day} ${formatTime(date, preferences)}`;
}

/** Returns a phrase for use inside a sentence, such as "today at 17:30". */
export function formatOccurrence(date: Date, now: Date, preferences: LocalePreferences): string {
  const relativeDay = RELATIVE_DAYS[getDayOffset(date, now)];
  const day = relativeDay ? i18n.t(`time.dayInSentence.${relativeDay}`) : formatCalendarDay(date, now, preferences);
  return i18n.t("time.dayAtTime", { day, time: formatTime(date, preferences) });
}

/** Returns the time from `now` until `date`, such as "20 min", "3 h 30 min" or "4 days". */
export function formatTimeUntil(date: Date, now: Date): string {
  const totalMinutes = Math.ceil((date.getTime() - now.getTime()) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 48) return i18n.t("time.days", { count: getDayOffset(date, now) });
  if (hours === 0) return i18n.t("time.minutes", { minutes });
  return minutes === 0 ? i18n.t("time.hours", { hours }) : i18n.t("time.hoursAndMinutes", { hours, minutes });
}

export function formatRepeat(
  { repeat, weekdays }: Pick<Reminder, "repeat" | "weekdays">,
  preferences: LocalePreferences,
): string {
  if (repeat === "none") return i18n.t("reminders.once");
  if (repeat !== "weekly") return i18n.t(`reminders.repeatModes.${repeat}`);
  return getOrderedWeekdays(preferences)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, "weekdayShort", preferences))
    .join(", ");
}

/** Returns the badge text of an active reminder, such as "Today 17:30", "Daily 08:00" or "Snoozed to 14:10". */
export function formatReminder(reminder: Reminder, now: Date, preferences: LocalePreferences): string {
  if (reminder.snoozeUntil !== null) {
    return i18n.t("reminders.snoozedUntil", { time: formatTime(new Date(reminder.snoozeUntil), preferences) });
  }
  if (reminder.localTime === null) return formatDayAndTime(new Date(reminder.fireAt), now, preferences);
  return `${formatRepeat(reminder, preferences)} ${formatLocalTime(reminder.localTime, preferences)}`;
}
