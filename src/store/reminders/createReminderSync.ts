import type { ScheduleRequest } from "@/domain/reminders/scheduleRequest";
import { isCompletedByLine } from "@/domain/reminders/stateMachine";
import { getTargetDoneAt } from "@/domain/reminders/targetLines";
import type { Clock } from "@/services/Clock";
import type { ReminderScheduler, ScheduleResult } from "@/services/ReminderScheduler";
import { createSerialRunner } from "@/store/createSerialRunner";
import type { StoreAccess } from "@/store/types";

import { selectActiveReminders, selectTargetLines } from "./reminderSelectors";
import { schedulerResponded } from "./remindersSlice";
import { selectScheduleRequests } from "./selectScheduleRequests";

/** Keeps `scheduler` equal to the store's active reminders. Neither returned function rejects. */
export function createReminderSync({ dispatch, getState }: StoreAccess, scheduler: ReminderScheduler, clock: Clock) {
  /** The last request sent for each reminder id, whether or not it succeeded. Null until the first `rescheduleAll`. */
  let sentRequests: Map<string, ScheduleRequest> | null = null;
  let isRescheduleRequested = false;

  async function sendRequests(requests: ScheduleRequest[], callScheduler: () => Promise<ScheduleResult[]>): Promise<void> {
    const results = await callScheduler().catch((error: unknown) => {
      console.warn(`Scheduling failed for ${requests.length} requests`, error);
      return [];
    });
    const resultsById = new Map(results.map((result) => [result.reminderId, result]));
    const outcomes = requests.map(({ reminderId, revision }) => ({
      reminderId,
      revision,
      result: resultsById.get(reminderId) ?? null,
    }));
    dispatch(schedulerResponded(outcomes));
  }

  async function sendDifferences(requests: ScheduleRequest[], previousRequests: Map<string, ScheduleRequest>): Promise<void> {
    const activeIds = new Set(requests.map(({ reminderId }) => reminderId));
    for (const { reminderId, osAlarmId } of previousRequests.values()) {
      if (!activeIds.has(reminderId)) await scheduler.cancel(osAlarmId);
    }
    for (const request of requests) {
      if (JSON.stringify(request) === JSON.stringify(previousRequests.get(request.reminderId))) continue;
      await sendRequests([request], async () => [await scheduler.schedule(request)]);
    }
  }

  /** Sends Done for each ringing or snoozed reminder whose lines were all marked done after it fired. */
  async function completeRemindersWithDoneLines(): Promise<void> {
    const state = getState();
    const now = clock.getNow().toISOString();
    for (const reminder of selectActiveReminders(state)) {
      if (!isCompletedByLine(reminder, getTargetDoneAt(selectTargetLines(state, reminder)), now)) continue;
      await scheduler.applyReminderAction(reminder.osAlarmId, "done");
    }
  }

  const syncReminders = createSerialRunner(async () => {
    const previousRequests = sentRequests;
    const shouldReschedule = isRescheduleRequested;
    // Nothing is sent before the first `rescheduleAll`, which follows the waiting events.
    if (previousRequests === null && !shouldReschedule) return;
    const requests = selectScheduleRequests(getState());
    sentRequests = new Map(requests.map((request) => [request.reminderId, request]));
    isRescheduleRequested = false;
    try {
      if (previousRequests && !shouldReschedule) await sendDifferences(requests, previousRequests);
      else await sendRequests(requests, () => scheduler.rescheduleAll(requests));
      await completeRemindersWithDoneLines();
    } catch (error) {
      console.warn("Reminder synchronisation failed; the next run calls rescheduleAll", error);
      isRescheduleRequested = true;
    }
  });

  async function rescheduleReminders(): Promise<void> {
    // A store that has not loaded is empty, and `rescheduleAll` would remove every entry.
    if (getState().storage.status !== "ready") return;
    isRescheduleRequested = true;
    await syncReminders();
  }

  return { syncReminders, rescheduleReminders };
}
