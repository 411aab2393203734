import { HOUR_MS, MINUTE_MS } from "@/domain/time/durations";
import { getLocalTime, getStartOfDay, getStartOfMinute, resolveLocalTime } from "@/domain/time/localTime";

import { getNextOccurrence, type RepeatRule } from "./occurrences";
import type { Reminder, ReminderDraft } from "./reminder";

const TONIGHT_LOCAL_TIME = "20:00";
const MORNING_LOCAL_TIME = "09:00";

export const REMINDER_PRESETS = ["inOneHour", "tonight", "tomorrowMorning"] as const;
export type ReminderPreset = (typeof REMINDER_PRESETS)[number];

export interface DraftResolution {
  rule: RepeatRule;
  /** The draft's own `fireAt` when there is an `error`. */
  firstOccurrence: Date;
  error: "timeInPast" | "noWeekday" | null;
}

export function resolvePreset(preset: ReminderPreset, now: Date): Date {
  switch (preset) {
    case "inOneHour":
      return new Date(getStartOfMinute(now).getTime() + HOUR_MS);
    case "tonight":
      return resolveLocalTime(now, TONIGHT_LOCAL_TIME);
    case "tomorrowMorning":
      return resolveLocalTime(now, MORNING_LOCAL_TIME, 1);
  }
}

/** Returns a one-off at the first whole hour that is more than 15 minutes ahead. */
export function createDefaultDraft(now: Date): ReminderDraft {
  const fireAt = new Date(now.getTime() + 15 * MINUTE_MS);
  fireAt.setHours(fireAt.getHours() + 1, 0, 0, 0);
  return { fireAt: fireAt.toISOString(), repeat: "none", weekdays: [], localTime: null, strength: "standard" };
}

export function createDraftFromReminder({ fireAt, repeat, weekdays, localTime, requestedStrength }: Reminder): ReminderDraft {
  return { fireAt, repeat, weekdays, localTime, strength: requestedStrength };
}

/** Returns the rule and first future occurrence of `draft`, and any reason why the user cannot save it. */
export function resolveDraft(draft: ReminderDraft, now: Date): DraftResolution {
  const fireAt = new Date(draft.fireAt);
  if (draft.repeat === "none") {
    const error = fireAt <= now ? "timeInPast" : null;
    return { rule: { repeat: "none", weekdays: [], localTime: null }, firstOccurrence: fireAt, error };
  }
  const rule = {
    repeat: draft.repeat,
    weekdays: draft.repeat === "weekly" ? [...draft.weekdays].sort() : [],
    localTime: draft.localTime ?? getLocalTime(fireAt),
  };
  const searchStartMs = Math.max(now.getTime(), getStartOfDay(fireAt).getTime() - 1);
  const firstOccurrence = getNextOccurrence(rule, new Date(searchStartMs));
  return firstOccurrence ? { rule, firstOccurrence, error: null } : { rule, firstOccurrence: fireAt, error: "noWeekday" };
}

/**
 * Returns `draft` with today as its earliest date, unless that would add an occurrence. Without this, changing a weekly
 * repeat to daily would skip every day before its next weekly occurrence.
 */
export function moveRepeatStartToToday(draft: ReminderDraft, now: Date): ReminderDraft {
  const { rule, firstOccurrence } = resolveDraft(draft, now);
  if (rule.localTime === null || getNextOccurrence(rule, now)?.getTime() !== firstOccurrence.getTime()) return draft;
  return { ...draft, fireAt: resolveLocalTime(now, rule.localTime).toISOString() };
}
