import { MINUTE_MS } from "./durations";

/** A wall-clock time as "HH:mm" on the 24-hour clock. */
export type LocalTime = string;

export function formatLocalTime(hour: number, minute: number): LocalTime {
  return [hour, minute].map((value) => String(value).padStart(2, "0")).join(":");
}

export function getLocalTime(date: Date): LocalTime {
  return formatLocalTime(date.getHours(), date.getMinutes());
}

/**
 * Returns the instant of `localTime` on the local date `dayOffset` days after `date`.
 * A time skipped by daylight saving moves forward by the gap; a repeated time resolves to its first instant.
 */
export function resolveLocalTime(date: Date, localTime: LocalTime, dayOffset = 0): Date {
  const [hour, minute] = localTime.split(":").map(Number);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, hour, minute);
}

export function getStartOfMinute(date: Date): Date {
  return new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);
}

export function getStartOfDay(date: Date, dayOffset = 0): Date {
  return resolveLocalTime(date, "00:00", dayOffset);
}

export function isSameLocalDate(first: Date, second: Date): boolean {
  return getStartOfDay(first).getTime() === getStartOfDay(second).getTime();
}
