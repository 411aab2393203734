import type { NativeEvent } from "@/domain/events/nativeEvent";
import { i18n } from "@/i18n";
import { formatDateAndTime } from "@/i18n/dateTimeFormats";
import type { DeviceServices } from "@/services/DeviceServices";
import type { LocalePreferences } from "@/services/LocaleService";
import { DOCUMENT_NAMES } from "@/storage/documents";
import { nativeEventApplied } from "@/store/actions";
import { createSerialRunner } from "@/store/createSerialRunner";
import { selectReminder, selectReminderTitle } from "@/store/reminders/reminderSelectors";
import type { Effects, RootState, StoreAccess } from "@/store/types";

import { selectEventActions, selectReopenActions } from "./selectEventActions";

/** Applies each event to the documents whose `lastAppliedEventId` is earlier in the queue, or no longer in it. */
function applyEvents({ dispatch, getState }: StoreAccess, events: NativeEvent[]): void {
  const { lastAppliedEventIds } = getState().storage;
  const indexesById = new Map<string | null, number>(events.map((event, index) => [event.id, index]));
  events.forEach((event, index) => {
    const documentNames = DOCUMENT_NAMES.filter((name) => index > (indexesById.get(lastAppliedEventIds[name]) ?? -1));
    if (documentNames.length === 0) return;
    dispatch(nativeEventApplied({ eventId: event.id, documentNames, actions: selectEventActions(getState(), event) }));
  });
}

function selectMissedItems(state: RootState, events: NativeEvent[], preferences: LocalePreferences): string[] {
  return events.flatMap((event) => {
    if (event.type !== "reminderMissed") return [];
    const reminder = selectReminder(state, event.reminderId);
    if (!reminder || reminder.state === "completed" || reminder.state === "cancelled") return [];
    const time = formatDateAndTime(new Date(event.occurrenceAtMs), preferences);
    return i18n.t("notifications.missedItem", { time, title: selectReminderTitle(state, reminder) });
  });
}

/**
 * Returns the function that drains the native event queue. It also runs with the app closed, so it uses no timer and never
 * rejects. Events are acknowledged only after they are saved.
 */
export function createEventProcessor(store: StoreAccess, services: DeviceServices, flushChanges: Effects["flushChanges"]) {
  /** Unacknowledged events are read again on every run, and each missed occurrence is reported once. */
  let reportedEventIds = new Set<string>();

  async function reportMissedReminders(events: NativeEvent[]): Promise<void> {
    const newEvents = events.filter((event) => !reportedEventIds.has(event.id));
    reportedEventIds = new Set(events.map((event) => event.id));
    const missedItems = selectMissedItems(store.getState(), newEvents, services.locale.getPreferences());
    if (missedItems.length === 0) return;
    await services.missedReminderNotifier
      .showMissedReminders(missedItems)
      .catch((error: unknown) => console.warn("Showing the missed-reminders notification failed", error));
  }

  async function drainQueue(): Promise<void> {
    const events = await services.eventQueue.readEvents();
    applyEvents(store, events);
    for (const action of selectReopenActions(store.getState(), services.clock.getNow())) store.dispatch(action);
    if (events.length === 0) return;

    const isSaved = await flushChanges();
    await reportMissedReminders(events);
    if (isSaved) await services.eventQueue.acknowledgeEvents(events.map((event) => event.id));
  }

  return createSerialRunner(async () => {
    if (store.getState().storage.status !== "ready") return;
    await drainQueue().catch((error: unknown) => console.warn("Processing the native event queue failed", error));
  });
}
