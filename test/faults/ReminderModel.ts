// The oracle of the reminder property test. It restates the rules and imports nothing from the app or the fakes.

const SNOOZE_DURATION_MS = 600_000;
const MISSED_AFTER_MS = 3_600_000;

function isDueOn({ repeat, weekdays }, weekday: number): boolean {
  if (repeat === "weekly") return weekdays.includes(weekday);
  return repeat === "daily" || (weekday !== 0 && weekday !== 6);
}

/** Returns `Infinity` when the rule has no occurrence after `afterMs`. */
function findOccurrenceMs(rule, afterMs: number): number {
  if (rule.repeat === "none") return rule.startMs > afterMs ? rule.startMs : Infinity;
  const start = new Date(rule.startMs);
  for (let day = start.getDate(); ; day += 1) {
    const candidate = new Date(start.getFullYear(), start.getMonth(), day, start.getHours(), start.getMinutes());
    if (candidate.getTime() > afterMs && isDueOn(rule, candidate.getDay())) return candidate.getTime();
  }
}

export function formatOutcome(lineId: string, occurrenceMs: number, outcome: "ringing" | "missed"): string {
  return `${lineId} ${new Date(occurrenceMs).toISOString()} ${outcome}`;
}

export class ReminderModel {
  /** One entry each time that an occurrence starts ringing or is missed. */
  readonly outcomes: string[] = [];
  hasExactAccess = true;
  /** `current` is the ringing or snoozed occurrence, and `pendingMs` the next one that has not been due. */
  private readonly remindersByLineId = new Map();

  constructor(public nowMs: number) {}

  setReminder(lineId: string, rule) {
    this.remindersByLineId.set(lineId, { lineId, rule, pendingMs: findOccurrenceMs(rule, this.nowMs), current: null });
  }

  deleteReminder(lineId: string) {
    this.remindersByLineId.delete(lineId);
  }

  applyAction(lineId: string, action: string) {
    const reminder = this.remindersByLineId.get(lineId);
    const snoozed = { ...reminder.current, state: "snoozed", dueMs: this.nowMs + SNOOZE_DURATION_MS };
    reminder.current = action === "snooze" ? snoozed : null;
  }

  advanceBy(durationMs: number) {
    this.nowMs += durationMs;
    for (const reminder of this.remindersByLineId.values()) this.deliverDueOccurrences(reminder, Infinity);
  }

  rebootAfter(durationMs: number) {
    this.nowMs += durationMs;
    for (const reminder of this.remindersByLineId.values()) {
      const { current } = reminder;
      // An occurrence that is still ringing has no second outcome unless it is missed.
      const minDelayMs = current?.state === "ringing" ? MISSED_AFTER_MS : 0;
      if (current && this.nowMs - current.dueMs >= minDelayMs) this.deliverOccurrence(reminder, current, MISSED_AFTER_MS);
      this.deliverDueOccurrences(reminder, MISSED_AFTER_MS);
    }
  }

  getRingingLineIds(): string[] {
    return this.getActiveReminders().flatMap(({ lineId, state }) => (state === "ringing" ? lineId : []));
  }

  /** Returns what the store must hold for each scheduled, ringing or snoozed reminder. */
  getActiveReminders() {
    return [...this.remindersByLineId.values()]
      .filter(({ current, pendingMs }) => current !== null || pendingMs !== Infinity)
      .map(({ lineId, rule, current, pendingMs }) => ({
        lineId,
        state: current?.state ?? "scheduled",
        fireAt: new Date(current?.occurrenceMs ?? pendingMs).toISOString(),
        strength: this.hasExactAccess ? rule.strength : "standard",
      }));
  }

  private deliverDueOccurrences(reminder, missedAfterMs: number) {
    const { current } = reminder;
    const isSnoozeDue = current?.state === "snoozed" && current.dueMs <= Math.min(this.nowMs, reminder.pendingMs);
    if (isSnoozeDue) this.deliverOccurrence(reminder, current, missedAfterMs);
    while (reminder.pendingMs <= this.nowMs) {
      this.deliverOccurrence(reminder, { occurrenceMs: reminder.pendingMs, dueMs: reminder.pendingMs }, missedAfterMs);
      reminder.pendingMs = findOccurrenceMs(reminder.rule, reminder.pendingMs);
    }
  }

  private deliverOccurrence(reminder, { occurrenceMs, dueMs }, missedAfterMs: number) {
    const isMissed = this.nowMs - dueMs >= missedAfterMs;
    reminder.current = isMissed ? null : { state: "ringing", occurrenceMs, dueMs };
    this.outcomes.push(formatOutcome(reminder.lineId, occurrenceMs, isMissed ? "missed" : "ringing"));
  }
}
