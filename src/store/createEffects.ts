import debounce from "lodash.debounce";

import type { DeviceServices } from "@/services/DeviceServices";
import { DOCUMENT_NAMES } from "@/storage/documents";

import { createEventProcessor } from "./events/createEventProcessor";
import { createReminderSync } from "./reminders/createReminderSync";
import { createAlarmSoundSync } from "./settings/createAlarmSoundSync";
import { createDocumentWriter } from "./storage/createDocumentWriter";
import type { Effects, RootState, StoreAccess } from "./types";
import { createWidgetSync } from "./widgets/createWidgetSync";

/** Long enough for the frame that shows a change to be painted before the documents are serialised. */
const FLUSH_DELAY_MS = 50;
const MAX_FLUSH_DELAY_MS = 500;
const WRITE_RETRY_DELAY_MS = 10_000;

interface ObservingEffects extends Effects {
  handleStateChange(previousState: RootState, state: RootState): void;
}

function needsFlush(previousState: RootState, state: RootState): boolean {
  return (
    DOCUMENT_NAMES.some((name) => state[name] !== previousState[name]) ||
    state.storage.recoveredNames !== previousState.storage.recoveredNames ||
    state.testAlarm !== previousState.testAlarm
  );
}

export function createEffects(store: StoreAccess, services: DeviceServices): ObservingEffects {
  const { markLoadedStateSaved, saveDocuments } = createDocumentWriter(store, services.files);
  const { syncReminders, rescheduleReminders } = createReminderSync(store, services.reminderScheduler, services.clock);
  const syncWidgets = createWidgetSync(store, services.widgets);
  const syncAlarmSound = createAlarmSoundSync(store, services.alarmSounds);
  const processEventQueue = createEventProcessor(store, services, flushChanges);
  const scheduleFlush = debounce(flushChanges, FLUSH_DELAY_MS, { maxWait: MAX_FLUSH_DELAY_MS });
  const scheduleWriteRetry = debounce(() => flushChanges().then(processEventQueue), WRITE_RETRY_DELAY_MS);
  let isAppActive = true;

  async function flushChanges(): Promise<boolean> {
    if (store.getState().storage.status !== "ready") return false;
    scheduleFlush.cancel();
    const isSaved = await saveDocuments();
    // Alarms and widgets follow the state in memory, so they stay correct while the disk is full.
    await Promise.all([syncReminders(), syncWidgets(), syncAlarmSound()]);
    if (!isSaved) void scheduleWriteRetry();
    return isSaved;
  }

  function handleStateChange(previousState: RootState, state: RootState): void {
    if (state.storage.status !== "ready") return;
    if (previousState.storage.status !== "ready") return markLoadedStateSaved();
    if (!needsFlush(previousState, state)) return;
    // Timers do not run in the background.
    void (isAppActive ? scheduleFlush() : flushChanges());
  }

  services.eventQueue.subscribe(() => void processEventQueue());
  services.lifecycle.subscribe((isActive) => {
    isAppActive = isActive;
    if (!isActive) void flushChanges();
  });

  return { flushChanges, processEventQueue, rescheduleReminders, handleStateChange };
}
