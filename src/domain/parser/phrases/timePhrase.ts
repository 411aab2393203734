import type { Span } from "@/domain/parser/sentence";

export type DayPart = "morning" | "afternoon" | "evening" | "night";

export interface ClockTime {
  /** 0 to 24; 24 is the midnight that ends the day. */
  hour: number;
  minute: number;
  /** True when `hour` is 1 to 12 and the wording does not say whether it is am or pm. */
  isBareHour: boolean;
}

/** What time wording states, before it is resolved against the current time. The strings are input for chrono. */
export interface TimeFields {
  clockTime?: ClockTime;
  dayPart?: DayPart;
  /** Determines the date and the time: "in 20 minutes". */
  delay?: string;
  /** Subtracted from the stated time: "15 minutes before". */
  leadTime?: string;
  /** Denotes one date: "tomorrow", "in 3 days". */
  relativeDate?: string;
  /** True for a whole week, month or year, which would end a repeat: "every day next week". */
  isPeriod?: boolean;
  /** Denotes the next matching date: "15 march". */
  calendarDate?: string;
  dayOfMonth?: number;
  /** True when the date is the first of a repeat: "starting Friday". */
  isSeriesStart?: boolean;
  weekdays?: number[];
  excludedWeekdays?: number[];
  isWeekend?: boolean;
  excludesToday?: boolean;
  isDaily?: boolean;
  isWeekly?: boolean;
  /** A repeat is requested without an interval: "recurring". */
  isRecurring?: boolean;
  /** One reminder cannot hold the wording. */
  isUnsupported?: boolean;
}

/**
 * Where wording counts as a time. "night" does so beside another time or the request, but not in "movie night";
 * "for 6" does so beside the request, but not in "a table for 6 tomorrow".
 */
export type PhraseScope = "anywhere" | "besideTime" | "besideRequest";

export interface PhraseMeaning extends TimeFields {
  /** Defaults to "anywhere". */
  scope?: PhraseScope;
}

export type MatchGroups = Partial<Record<string, string>>;

export interface PhraseRule {
  pattern: RegExp;
  /** Returns null when the match is not a time. */
  parseMatch: (groups: MatchGroups) => PhraseMeaning | null;
}

export interface TimePhrase extends Span {
  scope: PhraseScope;
  fields: TimeFields;
}

export function hasDay({ relativeDate, calendarDate, dayOfMonth, weekdays, isWeekend }: TimeFields): boolean {
  return (relativeDate ?? calendarDate ?? dayOfMonth ?? weekdays ?? isWeekend) !== undefined;
}

export function hasRepeat({ isDaily, isWeekly, isRecurring }: TimeFields): boolean {
  return isDaily ?? isWeekly ?? isRecurring ?? false;
}
