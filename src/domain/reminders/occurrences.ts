import { getStartOfDay, resolveLocalTime } from "@/domain/time/localTime";

import type { Reminder } from "./reminder";

const DAYS_PER_WEEK = 7;

export type RepeatRule = Pick<Reminder, "repeat" | "weekdays" | "localTime">;

/** Returns the weekdays (0 is Sunday) on which the rule is due; empty for a one-off. */
export function getDueWeekdays({ repeat, weekdays }: Pick<Reminder, "repeat" | "weekdays">): number[] {
  switch (repeat) {
    case "none":
      return [];
    case "daily":
      return [0, 1, 2, 3, 4, 5, 6];
    case "weekdays":
      return [1, 2, 3, 4, 5];
    case "weekly":
      return weekdays;
  }
}

/** Returns the first occurrence of `rule` strictly later than `after` in the current time zone, or null for a one-off. */
export function getNextOccurrence(rule: RepeatRule, after: Date): Date | null {
  if (rule.localTime === null) return null;
  const dueWeekdays = getDueWeekdays(rule);
  for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset += 1) {
    const isDue = dueWeekdays.includes((after.getDay() + dayOffset) % DAYS_PER_WEEK);
    const occurrence = resolveLocalTime(after, rule.localTime, dayOffset);
    if (isDue && occurrence > after) return occurrence;
  }
  return null;
}

/** Returns the start of the latest local date, up to and including that of `now`, on which `rule` is due. Null for a one-off. */
export function getLatestDueDayStart(rule: RepeatRule, now: Date): Date | null {
  const elapsedDayCounts = getDueWeekdays(rule).map((weekday) => (now.getDay() - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  return elapsedDayCounts.length === 0 ? null : getStartOfDay(now, -Math.min(...elapsedDayCounts));
}
