import type { ReminderStrength, RepeatMode } from "@/domain/reminders/reminder";
import type { LocalTime } from "@/domain/time/localTime";
import type { Timestamp } from "@/domain/time/timestamp";

export interface ParseResult {
  /** At most `MAX_TITLE_LENGTH`; can be empty. */
  title: string;
  /** Empty when `lines` is not. */
  body: string;
  /** Non-empty for a checklist. At most `MAX_LINE_COUNT` entries of at most `MAX_LINE_LENGTH`. */
  lines: string[];
  doneLineIndexes: number[];
  /** Null when no reminder is set. */
  fireAt: Timestamp | null;
  repeat: RepeatMode;
  weekdays: number[];
  /** The stated time of a repeat, from which daylight saving can shift `fireAt`. Null when `repeat` is "none". */
  localTime: LocalTime | null;
  strength: ReminderStrength;
  /** 0 to 1. Below 0.5 when a reminder was requested and could not be set. */
  confidence: number;
  /** True when the input exceeded `MAX_BODY_LENGTH`. */
  isTruncated: boolean;
  /** The time or repeat wording that one reminder cannot hold. Null with low `confidence` means that no time was given. */
  unparsedPhrase: string | null;
}
