import type { ScheduleRequest } from "@/domain/reminders/scheduleRequest";
import { getStartOfDay } from "@/domain/time/localTime";

/** A calendar date as "YYYY-MM-DD", so that string order is date order. */
export type LocalDate = string;

export interface Occurrence {
  date: LocalDate;
  atMs: number;
}

export function getLocalDate(timeMs: number): LocalDate {
  if (!Number.isFinite(timeMs)) throw new RangeError(`Invalid timeMs ${timeMs}`);
  const time = new Date(timeMs);
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()].map((part) => String(part).padStart(2, "0")).join("-");
}

export function getNextDate(date: LocalDate): LocalDate {
  return getLocalDate(getStartOfDay(parseLocalDate(date), 1).getTime());
}

export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T00:00`);
}

/** Returns the first occurrence on or after `fromDate` that satisfies `predicate`, or null for a one-off. */
export function findOccurrence(
  { localTime, weekdays }: ScheduleRequest,
  fromDate: LocalDate,
  predicate: (occurrence: Occurrence) => boolean = () => true,
): Occurrence | null {
  if (localTime === null || weekdays.length === 0) return null;
  for (let date = fromDate; ; date = getNextDate(date)) {
    const occurrence = { date, atMs: new Date(`${date}T${localTime}`).getTime() };
    if (weekdays.includes(parseLocalDate(date).getDay()) && predicate(occurrence)) return occurrence;
  }
}
