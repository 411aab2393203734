import { setImmediate as drainMicrotasks } from "node:timers/promises";

import { getDoneLines, getOpenLines } from "@/domain/checklist/lineOrder";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import type { DocumentData } from "@/storage/documents";
import { setLineDone } from "@/store/lines/lineThunks";
import { selectLines } from "@/store/notes/noteSelectors";
import { applyReminderAction } from "@/store/reminders/applyReminderAction";
import { setReminder } from "@/store/reminders/reminderThunks";
import type { FakeServices } from "~/test/fakes/createFakeServices";
import type { FakeFileStore } from "~/test/fakes/FakeFileStore";
import { createDraftFixture } from "~/test/fixtures/drafts";
import { createLineFixtures, createNoteFixture } from "~/test/fixtures/records";

import { createTestServices } from "./createTestServices";
import { startProcess } from "./startProcess";

export const NOTE_ID = "note-1";

/** Longer than the store's flush delay. */
const FLUSH_DURATION_MS = 100;

/** Returns the reference to a line of the default checklist, whose ids are the lines' texts. */
export function getLineReference(id: string) {
  return { id, noteId: NOTE_ID };
}

/** One phone and the app's store on it, without screens. Its clock moves only when a test moves it. */
export class TestDevice {
  private process: ReturnType<typeof startProcess> | null = null;

  constructor(readonly services: FakeServices) {}

  get isRunning() {
    return this.process !== null;
  }

  get store() {
    if (!this.process) throw new Error("The process is not running; call startApp first");
    return this.process.store;
  }

  get state() {
    return this.store.getState();
  }

  get scheduler() {
    return this.services.reminderScheduler;
  }

  /** Runs two flushes, because the scheduler's response to the first can change the state again. */
  async waitUntilIdle() {
    await drainMicrotasks();
    for (let flushCount = 0; flushCount < 2; flushCount += 1) {
      const now = this.services.clock.getNow();
      jest.advanceTimersByTime(FLUSH_DURATION_MS);
      this.services.clock.setNow(now);
      await drainMicrotasks();
    }
  }

  async dispatch(action) {
    const result = this.store.dispatch(action);
    await this.waitUntilIdle();
    return result;
  }

  killApp() {
    this.process?.kill();
    this.process = null;
  }

  /** Starts a new process, after killing any that is running. */
  async startApp() {
    this.killApp();
    this.process = startProcess(this.services);
    await this.waitUntilIdle();
  }

  async resumeApp() {
    this.services.lifecycle.setActive(true);
    await this.waitUntilIdle();
  }

  openApp() {
    return this.isRunning ? this.resumeApp() : this.startApp();
  }

  /** A `time` string without an offset is local. */
  async advanceTo(time: string | number) {
    this.scheduler.advanceTo(new Date(time));
    await this.waitUntilIdle();
  }

  advanceBy(durationMs: number) {
    return this.advanceTo(this.services.clock.getNow().getTime() + durationMs);
  }

  /** The phone is off until `bootTime`, when the worker starts the app. */
  rebootAt(bootTime: string | number) {
    this.killApp();
    this.scheduler.reboot(new Date(bootTime));
    return this.startApp();
  }

  setLineDone(lineId: string, done = true) {
    return this.dispatch(setLineDone(getLineReference(lineId), done));
  }

  /** The default is a one-off alarm today at 17:00. */
  setReminder(lineId: string | null, overrides: Partial<ReminderDraft> = {}) {
    return this.dispatch(setReminder({ noteId: NOTE_ID, lineId }, createDraftFixture(overrides)));
  }

  applyReminderAction(lineId: string | null, action) {
    const { id, osAlarmId } = this.getReminder(lineId);
    return this.dispatch(applyReminderAction({ reminderId: id, osAlarmId }, action));
  }

  getReminder(lineId: string | null) {
    return this.state.reminders.find((reminder) => reminder.lineId === lineId);
  }

  getNote(noteId = NOTE_ID) {
    return this.state.notes.byId.get(noteId);
  }

  getLineTexts(noteId = NOTE_ID) {
    const lines = selectLines(this.state, noteId);
    return { open: getOpenLines(lines).map(({ text }) => text), done: getDoneLines(lines).map(({ text }) => text) };
  }

  getNotificationTitles() {
    return this.scheduler.getNotifications().map(({ title }) => title);
  }

  getMissedItems() {
    return this.services.missedReminderNotifier.state.get().items;
  }

  getToastMessage() {
    return this.state.toast.current?.message;
  }
}

/** Starts the app on a phone that holds the checklist "Shopping" (milk, eggs, bread), unless `overrides` replaces it. */
export async function startDevice(overrides: Partial<DocumentData> = {}, files?: FakeFileStore) {
  const documentData = {
    notes: [createNoteFixture({ title: "Shopping", isChecklist: true })],
    lines: createLineFixtures(["milk", "eggs", "bread"]),
    ...overrides,
  };
  const device = new TestDevice(await createTestServices(documentData, files));
  await device.startApp();
  return device;
}
