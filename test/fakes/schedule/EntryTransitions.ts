import type { ReminderEventPayload } from "@/domain/events/nativeEvent";
import { HOUR_MS } from "@/domain/time/durations";

import { findOccurrence, getLocalDate, getNextDate, type Occurrence } from "./localDates";
import type { ScheduleEntry } from "./scheduleEntry";

const MAX_REPORTED_OCCURRENCES = 14;

function getReference({ request: { reminderId, revision } }: ScheduleEntry) {
  return { reminderId, revision };
}

/** Mirrors EntryTransitions.kt, which documents the rules. test/scenarios/scheduler.json runs against both. */
export class EntryTransitions {
  readonly events: ReminderEventPayload[] = [];

  constructor(
    readonly nowMs: number,
    private readonly bootCount: number,
  ) {}

  deliverDue(entry: ScheduleEntry): ScheduleEntry {
    return this.processPending(this.processSnooze(entry, Infinity), Infinity);
  }

  reconcileEntry(entry: ScheduleEntry): ScheduleEntry {
    const alignedEntry = this.restoreRinging(this.alignSnooze(this.alignRepeat(entry)));
    return this.processPending(this.processSnooze(alignedEntry, HOUR_MS), HOUR_MS);
  }

  snoozeOccurrence(entry: ScheduleEntry, untilMs: number): ScheduleEntry {
    const active = entry.ringing ?? entry.snooze;
    if (active === null) return entry;
    this.events.push({ type: "reminderSnoozed", ...getReference(entry), snoozeUntilMs: untilMs });
    return { ...entry, ringing: null, snooze: { occurrenceAtMs: active.occurrenceAtMs, startedAtMs: this.nowMs, untilMs } };
  }

  applyAction(entry: ScheduleEntry, action: "done" | "dismiss"): ScheduleEntry {
    if (entry.ringing === null && entry.snooze === null) return entry;
    this.events.push({ type: action === "done" ? "reminderCompleted" : "reminderDismissed", ...getReference(entry) });
    return { ...entry, ringing: null, snooze: null };
  }

  private alignRepeat(entry: ScheduleEntry): ScheduleEntry {
    const { request, pending, startDate } = entry;
    const today = getLocalDate(this.nowMs);
    const isLastFiredAhead = entry.lastFired !== null && entry.lastFired.atMs > this.nowMs && entry.lastFired.date > today;
    const lastFired = isLastFiredAhead ? null : entry.lastFired;
    const earliestDate = lastFired === null ? startDate : getNextDate(lastFired.date);
    const upcoming = findOccurrence(request, today, ({ date, atMs }) => atMs > this.nowMs && date >= earliestDate);
    if (upcoming === null || pending === null) return entry;
    return { ...entry, pending: upcoming.date < pending.date ? upcoming : findOccurrence(request, pending.date), lastFired };
  }

  private alignSnooze(entry: ScheduleEntry): ScheduleEntry {
    const { snooze } = entry;
    if (snooze === null || snooze.startedAtMs <= this.nowMs) return entry;
    return this.snoozeOccurrence(entry, this.nowMs + snooze.untilMs - snooze.startedAtMs);
  }

  private restoreRinging(entry: ScheduleEntry): ScheduleEntry {
    const { ringing } = entry;
    if (ringing === null || ringing.bootCount === this.bootCount) return entry;
    if (this.nowMs - ringing.dueAtMs >= HOUR_MS) return this.markMissed(entry, ringing.occurrenceAtMs);
    return { ...entry, ringing: { ...ringing, bootCount: this.bootCount } };
  }

  private processSnooze(entry: ScheduleEntry, missedAfterMs: number): ScheduleEntry {
    const { snooze } = entry;
    if (snooze === null || snooze.untilMs > this.nowMs) return entry;
    if (this.nowMs - snooze.untilMs >= missedAfterMs) return this.markMissed(entry, snooze.occurrenceAtMs);
    return this.startRinging(entry, snooze.occurrenceAtMs, snooze.untilMs);
  }

  private processPending(entry: ScheduleEntry, missedAfterMs: number): ScheduleEntry {
    const dueOccurrences: Occurrence[] = [];
    let { pending } = entry;
    while (pending !== null && pending.atMs <= this.nowMs) {
      dueOccurrences.push(pending);
      pending = findOccurrence(entry.request, getNextDate(pending.date));
    }
    const latest = dueOccurrences.at(-1);
    if (latest === undefined) return entry;
    dueOccurrences.slice(-MAX_REPORTED_OCCURRENCES, -1).forEach(({ atMs }) => this.markMissed(entry, atMs));
    if (this.nowMs - latest.atMs >= missedAfterMs) return this.markMissed({ ...entry, pending }, latest.atMs);
    return this.startRinging({ ...entry, pending, lastFired: latest }, latest.atMs, latest.atMs);
  }

  private startRinging(entry: ScheduleEntry, occurrenceAtMs: number, dueAtMs: number): ScheduleEntry {
    this.events.push({ type: "reminderFired", ...getReference(entry), occurrenceAtMs });
    return { ...entry, ringing: { occurrenceAtMs, dueAtMs, bootCount: this.bootCount }, snooze: null };
  }

  private markMissed(entry: ScheduleEntry, occurrenceAtMs: number): ScheduleEntry {
    this.events.push({ type: "reminderMissed", ...getReference(entry), occurrenceAtMs });
    return { ...entry, ringing: null, snooze: null };
  }
}
