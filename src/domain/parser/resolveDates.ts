import { parseDate } from "chrono-node/en";

import { getStartOfDay } from "@/domain/time/localTime";

import type { TimeFields } from "./phrases/timePhrase";
import { WEEKEND_DAYS } from "./phrases/weekdayRules";

/** The 31st can be two months ahead. */
const MONTH_OFFSETS = [0, 1, 2];

function listDays(now: Date, firstDayOffset: number, dayCount: number): Date[] {
  return Array.from({ length: dayCount }, (_, index) => getStartOfDay(now, firstDayOffset + index));
}

function parseFutureDates(phrase: string, referenceDates: Date[]): Date[] {
  return referenceDates.flatMap((referenceDate) => parseDate(phrase, referenceDate, { forwardDate: true }) ?? []);
}

function resolveDayOfMonth(dayOfMonth: number, { relativeDate }: TimeFields, now: Date): Date[] {
  return (relativeDate === "next month" ? [1] : MONTH_OFFSETS)
    .map((monthOffset) => new Date(now.getFullYear(), now.getMonth() + monthOffset, dayOfMonth))
    .filter((date) => date.getDate() === dayOfMonth);
}

function listWeekdayCandidates({ relativeDate, excludesToday }: TimeFields, now: Date): Date[] {
  if (relativeDate === undefined) return listDays(now, excludesToday ? 1 : 0, 8);
  // "Friday next week" and "Friday in 2 weeks" are in the week, from Monday, that contains the relative date.
  return parseFutureDates(relativeDate, [now]).flatMap((date) => listDays(date, -((date.getDay() + 6) % 7), 7));
}

/**
 * Returns the local dates that `fields` can mean, ascending; empty for a date that does not exist. Wording that matches
 * today also yields its next date, because the time of day can have passed.
 */
export function resolveDates(fields: TimeFields, now: Date): Date[] {
  const { calendarDate, dayOfMonth, relativeDate } = fields;
  const weekdays = fields.weekdays ?? (fields.isWeekend ? WEEKEND_DAYS : undefined);
  if (calendarDate !== undefined) return parseFutureDates(calendarDate, listDays(now, 0, 2));
  if (dayOfMonth !== undefined) return resolveDayOfMonth(dayOfMonth, fields, now);
  if (weekdays !== undefined) return listWeekdayCandidates(fields, now).filter((date) => weekdays.includes(date.getDay()));
  if (relativeDate !== undefined) return parseFutureDates(relativeDate, [now]);
  return fields.isPeriod ? [] : listDays(now, 0, 2);
}
