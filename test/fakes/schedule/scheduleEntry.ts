import type { ScheduleRequest } from "@/domain/reminders/scheduleRequest";

import { findOccurrence, getLocalDate, getNextDate, type LocalDate, type Occurrence } from "./localDates";

/** Mirrors ScheduleEntry.kt. At most one of `ringing` and `snooze` is set. */
export interface ScheduleEntry {
  request: ScheduleRequest;
  startDate: LocalDate;
  pending: Occurrence | null;
  lastFired: Occurrence | null;
  ringing: { occurrenceAtMs: number; dueAtMs: number; bootCount: number } | null;
  snooze: { occurrenceAtMs: number; startedAtMs: number; untilMs: number } | null;
}

export function createEntry(request: ScheduleRequest, nowMs: number): ScheduleEntry {
  const first = { date: getLocalDate(request.fireAtMs), atMs: request.fireAtMs };
  const entry = { request, startDate: first.date, lastFired: null, ringing: null, snooze: null };
  if (request.snoozeUntilMs === null) return { ...entry, pending: findOccurrence(request, first.date) ?? first };
  return {
    ...entry,
    pending: findOccurrence(request, getNextDate(first.date)),
    lastFired: first,
    snooze: { occurrenceAtMs: first.atMs, startedAtMs: nowMs, untilMs: request.snoozeUntilMs },
  };
}

/** Returns the time of the entry's next occurrence or snooze end, or `Infinity` if it has neither. */
export function getNextDueAtMs({ pending, snooze }: ScheduleEntry): number {
  return Math.min(pending?.atMs ?? Infinity, snooze?.untilMs ?? Infinity);
}
