import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ReminderEvent } from "@/domain/events/nativeEvent";

/** The alarm that Settings rings on request. It is not stored. */
export const testAlarmSlice = createSlice({
  name: "testAlarm",
  initialState: { fireAtMs: null as number | null, isRinging: false },
  reducers: {
    testAlarmScheduled: (_state, { payload: fireAtMs }: PayloadAction<number>) => ({ fireAtMs, isRinging: false }),
    testAlarmCancelled: () => ({ fireAtMs: null, isRinging: false }),
    testAlarmEventReceived(state, { payload: event }: PayloadAction<ReminderEvent>) {
      state.isRinging = event.type === "reminderFired";
      // A process that starts while the alarm rings has only this event. Without `fireAtMs`, `rescheduleAll` would remove it.
      if (event.type === "reminderFired") state.fireAtMs = event.occurrenceAtMs;
      else if (event.type !== "reminderSnoozed") state.fireAtMs = null;
    },
  },
});

export const { testAlarmScheduled, testAlarmCancelled, testAlarmEventReceived } = testAlarmSlice.actions;
