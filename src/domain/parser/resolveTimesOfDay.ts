import type { ReminderStrength } from "@/domain/reminders/reminder";

import { type ClockTime, type DayPart, hasDay, hasRepeat, type TimeFields } from "./phrases/timePhrase";

/** An `hour` of 24 or more is in the night that follows the stated day. */
export type TimeOfDay = Pick<ClockTime, "hour" | "minute">;

/** What decides between am and pm when the time wording does not. */
export interface BareHourContext {
  strength: ReminderStrength;
  /** True when other words of the sentence, such as "wake", imply am. */
  isMorningImplied: boolean;
}

const DEFAULT_HOUR = 9;
const LAST_PM_BARE_HOUR = 6;
const DAY_PART_HOURS: Record<DayPart, { defaultHour: number; firstHour: number; lastHour: number }> = {
  morning: { defaultHour: 9, firstHour: 4, lastHour: 11 },
  afternoon: { defaultHour: 15, firstHour: 12, lastHour: 18 },
  evening: { defaultHour: 18, firstHour: 16, lastHour: 24 },
  night: { defaultHour: 20, firstHour: 17, lastHour: 28 },
};

function getHourInDayPart({ hour, isBareHour }: ClockTime, dayPart: DayPart): number {
  const earliestHour = isBareHour ? hour % 12 : hour;
  if (earliestHour + 24 <= DAY_PART_HOURS[dayPart].lastHour) return earliestHour + 24;
  return isBareHour && dayPart !== "morning" ? earliestHour + 12 : earliestHour;
}

export function isWithinDayPart(clockTime: ClockTime, dayPart: DayPart): boolean {
  const hour = getHourInDayPart(clockTime, dayPart);
  return hour >= DAY_PART_HOURS[dayPart].firstHour && hour <= DAY_PART_HOURS[dayPart].lastHour;
}

function resolveBareHour(hour: number, fields: TimeFields, { strength, isMorningImplied }: BareHourContext): number[] {
  const isNextOccurrence = !hasRepeat(fields) && (fields.relativeDate === "today" || !hasDay(fields));
  if (hour === 12 || isMorningImplied) return isNextOccurrence ? [hour, hour + 24] : [hour];
  if (isNextOccurrence) return [hour, hour + 12, hour + 24];
  return [strength === "standard" && hour <= LAST_PM_BARE_HOUR ? hour + 12 : hour];
}

function resolveHours(fields: TimeFields, context: BareHourContext): number[] {
  const { clockTime, dayPart } = fields;
  if (clockTime === undefined) return [dayPart === undefined ? DEFAULT_HOUR : DAY_PART_HOURS[dayPart].defaultHour];
  if (dayPart !== undefined) return [getHourInDayPart(clockTime, dayPart)];
  return clockTime.isBareHour ? resolveBareHour(clockTime.hour, fields, context) : [clockTime.hour];
}

/** Returns the times that `fields` can mean, ascending. Only a bare hour with no repeat and no later day has several. */
export function resolveTimesOfDay(fields: TimeFields, context: BareHourContext): TimeOfDay[] {
  return resolveHours(fields, context).map((hour) => ({ hour, minute: fields.clockTime?.minute ?? 0 }));
}
