import { parseDate } from "chrono-node/en";

import { getDueWeekdays, getNextOccurrence } from "@/domain/reminders/occurrences";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import { formatLocalTime, getStartOfDay, type LocalTime, resolveLocalTime } from "@/domain/time/localTime";

import { hasTimeUnit } from "./phrases/durationRules";
import { hasDay, hasRepeat, type TimeFields } from "./phrases/timePhrase";
import { resolveDates } from "./resolveDates";
import { type BareHourContext, resolveTimesOfDay, type TimeOfDay } from "./resolveTimesOfDay";

export type Schedule = Omit<ReminderDraft, "strength">;

/** `Timestamp` strings sort by time only while the year has four digits. */
const MAX_YEAR = 9999;

function toLocalTime({ hour, minute }: TimeOfDay): LocalTime {
  return formatLocalTime(hour % 24, minute);
}

/** Measured in UTC, because chrono otherwise adds wall-clock time, which is an hour off across a daylight-saving change. */
function getOffsetMs(phrase: string): number {
  return parseDate(phrase, { instant: new Date(0), timezone: 0 })?.getTime() ?? NaN;
}

function listInstants(fields: TimeFields, times: TimeOfDay[], now: Date): Date[] {
  // Shortly after midnight, "tonight at 2" is in the night that began yesterday.
  const includesLastNight = fields.relativeDate === "today" || !hasDay(fields);
  const dates = [...(includesLastNight ? [getStartOfDay(now, -1)] : []), ...resolveDates(fields, now)];
  return dates.flatMap((date) => times.map((time) => resolveLocalTime(date, toLocalTime(time), Math.floor(time.hour / 24))));
}

function applyLeadTime(instants: Date[], leadTime: string, fields: TimeFields): Date[] {
  if (!hasTimeUnit(leadTime)) return hasDay(fields) ? instants.flatMap((instant) => parseDate(leadTime, instant) ?? []) : [];
  if (fields.clockTime === undefined) return [];
  const offsetMs = getOffsetMs(leadTime);
  return instants.map((instant) => new Date(instant.getTime() + offsetMs));
}

function listOneOffCandidates(fields: TimeFields, times: TimeOfDay[], now: Date): Date[] {
  const { delay, leadTime, clockTime, relativeDate, weekdays = [], excludedWeekdays } = fields;
  if (weekdays.length > 1 || excludedWeekdays !== undefined) return [];
  if (delay !== undefined) {
    const isContradicted = clockTime !== undefined || (hasDay(fields) && relativeDate !== "today");
    return isContradicted ? [] : [new Date(now.getTime() + getOffsetMs(delay))];
  }
  const instants = listInstants(fields, times, now);
  return leadTime === undefined ? instants : applyLeadTime(instants, leadTime, fields);
}

function resolveOneOff(fields: TimeFields, times: TimeOfDay[], now: Date): Schedule | null {
  const fireDate = listOneOffCandidates(fields, times, now).find((date) => date > now && date.getUTCFullYear() <= MAX_YEAR);
  return fireDate === undefined ? null : { fireAt: fireDate.toISOString(), repeat: "none", weekdays: [], localTime: null };
}

function getRepeatWeekdays(fields: TimeFields, firstInstant: Date): number[] {
  if (fields.weekdays !== undefined) return fields.weekdays;
  if (fields.isDaily) return getDueWeekdays({ repeat: "daily", weekdays: [] });
  return fields.isWeekly ? [firstInstant.getDay()] : [];
}

/** Returns the simplest rule that is due on exactly `weekdays`. */
function toRepeatRule(weekdays: number[]): Pick<Schedule, "repeat" | "weekdays"> {
  const namedRules = (["daily", "weekdays"] as const).map((repeat) => ({ repeat, weekdays: [] }));
  return namedRules.find((rule) => getDueWeekdays(rule).join() === weekdays.join()) ?? { repeat: "weekly", weekdays };
}

function resolveRepeat(fields: TimeFields, times: TimeOfDay[], now: Date): Schedule | null {
  const { calendarDate, dayOfMonth, excludedWeekdays = [] } = fields;
  if (fields.leadTime || fields.delay || (fields.isPeriod && !fields.isSeriesStart)) return null;

  // A series that starts "today" starts tomorrow if its time has passed.
  const relativeDate = fields.relativeDate === "today" ? undefined : fields.relativeDate;
  const start = resolveOneOff({ relativeDate, calendarDate, dayOfMonth }, times, now);
  const [time] = times;
  if (start === null || time === undefined) return null;

  const firstInstant = new Date(start.fireAt);
  const rule = toRepeatRule(getRepeatWeekdays(fields, firstInstant).filter((weekday) => !excludedWeekdays.includes(weekday)));
  const localTime = toLocalTime(time);
  const fireDate = getNextOccurrence({ ...rule, localTime }, new Date(firstInstant.getTime() - 1));
  return fireDate && { ...rule, localTime, fireAt: fireDate.toISOString() };
}

/** Returns the schedule that `fields` state, with a `fireAt` after `now`, or null if one reminder cannot hold it. */
export function resolveSchedule(fields: TimeFields, context: BareHourContext, now: Date): Schedule | null {
  if (fields.isUnsupported) return null;
  const times = resolveTimesOfDay(fields, context);
  return hasRepeat(fields) ? resolveRepeat(fields, times, now) : resolveOneOff(fields, times, now);
}
