import type { ScheduleRequest } from "@/domain/reminders/scheduleRequest";
import { getLocalTime, isSameLocalDate } from "@/domain/time/localTime";
import type { ReminderScheduler, ScheduleResult } from "@/services/ReminderScheduler";

import type { FakeClock } from "./FakeClock";
import type { FakeEventQueue } from "./FakeEventQueue";
import type { FakePermissionService } from "./FakePermissionService";
import { ObservableState } from "./ObservableState";
import { EntryTransitions } from "./schedule/EntryTransitions";
import { getLocalDate, getNextDate, type LocalDate, parseLocalDate } from "./schedule/localDates";
import { createEntry, getNextDueAtMs, type ScheduleEntry } from "./schedule/scheduleEntry";

export interface ReminderNotification {
  osAlarmId: number;
  reminderId: string;
  noteId: string | null;
  title: string;
  detail: string;
  isAlarm: boolean;
}

interface SchedulerState {
  entries: ScheduleEntry[];
  /** The local date of the latest transition. Null while no repeat exists. */
  localDate: LocalDate | null;
  bootCount: number;
  isScheduleFailing: boolean;
}

export class FakeReminderScheduler implements ReminderScheduler {
  readonly state = new ObservableState<SchedulerState>({
    entries: [],
    localDate: null,
    bootCount: 0,
    isScheduleFailing: false,
  });

  constructor(
    private readonly clock: FakeClock,
    private readonly eventQueue: FakeEventQueue,
    private readonly permissions: FakePermissionService,
  ) {}

  get exactGranted(): boolean {
    return this.permissions.state.get().exactGranted;
  }

  set exactGranted(exactGranted: boolean) {
    this.permissions.state.update({ exactGranted });
  }

  get isScheduleFailing(): boolean {
    return this.state.get().isScheduleFailing;
  }

  set isScheduleFailing(isScheduleFailing: boolean) {
    this.state.update({ isScheduleFailing });
  }

  async schedule(request: ScheduleRequest): Promise<ScheduleResult> {
    this.throwIfScheduleFailing();
    this.applyTransition((entries, transitions) => [
      ...entries.filter((entry) => entry.request.osAlarmId !== request.osAlarmId),
      this.findSameRevision(request) ?? transitions.reconcileEntry(createEntry(request, transitions.nowMs)),
    ]);
    return this.getScheduleResult(request);
  }

  async rescheduleAll(requests: ScheduleRequest[]): Promise<ScheduleResult[]> {
    this.throwIfScheduleFailing();
    this.applyTransition((_entries, transitions) =>
      requests
        .map((request) => this.findSameRevision(request) ?? createEntry(request, transitions.nowMs))
        .map((entry) => transitions.reconcileEntry(entry)),
    );
    return requests.map((request) => this.getScheduleResult(request));
  }

  async cancel(osAlarmId: number): Promise<void> {
    this.applyTransition((entries) => entries.filter((entry) => entry.request.osAlarmId !== osAlarmId));
  }

  async snooze(osAlarmId: number, until: Date): Promise<void> {
    this.updateEntry(osAlarmId, (entry, transitions) => transitions.snoozeOccurrence(entry, until.getTime()));
  }

  async applyReminderAction(osAlarmId: number, action: "done" | "dismiss"): Promise<void> {
    this.updateEntry(osAlarmId, (entry, transitions) => transitions.applyAction(entry, action));
  }

  /** Steps the clock through each occurrence, snooze end and local midnight up to `time`. Never sets the clock back. */
  advanceTo(time: Date): void {
    for (let dueAtMs = this.getNextDeliveryMs(); dueAtMs <= time.getTime(); dueAtMs = this.getNextDeliveryMs()) {
      this.advanceClock(new Date(dueAtMs));
      this.applyTransition((entries, transitions) => entries.map((entry) => transitions.deliverDue(entry)));
    }
    this.advanceClock(time);
  }

  /** The phone is off from now until `bootTime`. */
  reboot(bootTime: Date): void {
    this.state.update({ bootCount: this.state.get().bootCount + 1 });
    this.changeTime(bootTime);
  }

  /** Sets the clock and delivers the TIME_SET or TIMEZONE_CHANGED broadcast. */
  changeTime(time: Date): void {
    this.clock.setNow(time);
    this.applyTransition((entries, transitions) => entries.map((entry) => transitions.reconcileEntry(entry)));
  }

  getNotifications(): ReminderNotification[] {
    if (this.permissions.state.get().notifications !== "granted") return [];
    const ringingEntries = this.state.get().entries.filter((entry) => entry.ringing !== null);
    return ringingEntries.map(({ request }) => ({
      osAlarmId: request.osAlarmId,
      reminderId: request.reminderId,
      noteId: request.noteId,
      title: request.title,
      detail: this.getDetail(request),
      isAlarm: request.strength === "alarm" && this.exactGranted,
    }));
  }

  isSoundPlaying(): boolean {
    return this.getNotifications().some(({ isAlarm }) => isAlarm);
  }

  /** Dismisses a standard notification. An alarm notification is posted again, so nothing changes. */
  swipeNotification(osAlarmId: number): void {
    const notification = this.getNotifications().find((candidate) => candidate.osAlarmId === osAlarmId);
    if (notification === undefined || notification.isAlarm) return;
    this.updateEntry(osAlarmId, (entry, transitions) => transitions.applyAction(entry, "dismiss"));
  }

  private applyTransition(getEntries: (entries: ScheduleEntry[], transitions: EntryTransitions) => ScheduleEntry[]): void {
    const previousState = this.state.get();
    const transitions = new EntryTransitions(this.clock.getNow().getTime(), previousState.bootCount);
    const today = getLocalDate(transitions.nowMs);
    const entries = getEntries(previousState.entries, transitions);
    entries.sort((first, second) => first.request.osAlarmId - second.request.osAlarmId);
    this.state.update({ entries, localDate: entries.some(({ request }) => request.weekdays.length > 0) ? today : null });
    if (previousState.localDate !== null && previousState.localDate !== today) {
      this.eventQueue.appendEvent({ type: "localDateChanged" });
    }
    transitions.events.forEach((event) => this.eventQueue.appendEvent(event));
  }

  private updateEntry(osAlarmId: number, update: (entry: ScheduleEntry, transitions: EntryTransitions) => ScheduleEntry): void {
    this.applyTransition((entries, transitions) =>
      entries.map((entry) => (entry.request.osAlarmId === osAlarmId ? update(entry, transitions) : entry)),
    );
  }

  private findEntry(osAlarmId: number): ScheduleEntry | undefined {
    return this.state.get().entries.find((entry) => entry.request.osAlarmId === osAlarmId);
  }

  /** Returns the stored entry with the label and strength of `request`, or null if its revision differs. */
  private findSameRevision(request: ScheduleRequest): ScheduleEntry | null {
    const entry = this.findEntry(request.osAlarmId);
    if (entry?.request.reminderId !== request.reminderId || entry.request.revision !== request.revision) return null;
    const { strength, title, detail, doneAtMs } = request;
    return { ...entry, request: { ...entry.request, strength, title, detail, doneAtMs } };
  }

  private getScheduleResult({ reminderId, osAlarmId }: ScheduleRequest): ScheduleResult {
    return { reminderId, exact: this.exactGranted, pendingAtMs: this.findEntry(osAlarmId)?.pending?.atMs ?? null };
  }

  private getNextDeliveryMs(): number {
    const { entries, localDate } = this.state.get();
    const midnightMs = localDate === null ? Infinity : parseLocalDate(getNextDate(localDate)).getTime();
    return Math.min(midnightMs, ...entries.map(getNextDueAtMs));
  }

  private getDetail({ detail, doneAtMs }: ScheduleRequest): string {
    if (doneAtMs === null || !isSameLocalDate(new Date(doneAtMs), this.clock.getNow())) return detail;
    return `Already ticked at ${getLocalTime(new Date(doneAtMs))}`;
  }

  private advanceClock(time: Date): void {
    if (time > this.clock.getNow()) this.clock.setNow(time);
  }

  private throwIfScheduleFailing(): void {
    if (this.isScheduleFailing) throw new Error("Scheduling failed: isScheduleFailing is true");
  }
}
