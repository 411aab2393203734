import { type LocalTime, resolveLocalTime } from "@/domain/time/localTime";
import type { LocalePreferences } from "@/services/LocaleService";

const FORMAT_OPTIONS = {
  time24: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  time12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  date: { weekday: "short", day: "numeric", month: "short" },
  dayAndMonth: { day: "numeric", month: "short" },
  dateWithYear: { day: "numeric", month: "short", year: "numeric" },
  weekdayLong: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

/** Formatters are slow to construct, and each keeps the time zone that was current when it was constructed. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Returns `localTime` on `weekday` (0 is Sunday) of a week without a daylight-saving change. */
function getReferenceDate(localTime: LocalTime, weekday = 0): Date {
  // 1 January 2023 was a Sunday.
  return resolveLocalTime(new Date(2023, 0, 1), localTime, weekday);
}

export function formatDate(date: Date, formatName: FormatName, { languageTag, timeZone }: LocalePreferences): string {
  const cacheKey = `${languageTag} ${timeZone} ${formatName}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(languageTag, FORMAT_OPTIONS[formatName]);
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(date);
}

export function formatTime(date: Date, preferences: LocalePreferences): string {
  return formatDate(date, preferences.uses24HourClock ? "time24" : "time12", preferences);
}

export function formatLocalTime(localTime: LocalTime, preferences: LocalePreferences): string {
  return formatTime(getReferenceDate(localTime), preferences);
}

export function formatDateAndTime(date: Date, preferences: LocalePreferences): string {
  return `${formatDate(date, "date", preferences)} ${formatTime(date, preferences)}`;
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  formatName: FormatName & `weekday${string}`,
  preferences: LocalePreferences,
): string {
  return formatDate(getReferenceDate("12:00", weekday), formatName, preferences);
}

/** Returns the seven weekdays (0 is Sunday), starting with the phone's first day of the week. */
export function getOrderedWeekdays({ firstWeekday }: LocalePreferences): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Formats `durationSec` as "m:ss". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
