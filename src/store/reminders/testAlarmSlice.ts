import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ReminderEvent } from "@/domain/events/nativeEvent";

/** The alarm that Settings rings on request. It lasts until it is answered or the process ends. */
export const testAlarmSlice = createSlice({
  name: "testAlarm",
  initialState: { fireAtMs: null as number | null, isRinging: false },
  reducers: {
    testAlarmScheduled: (_state, { payload: fireAtMs }: PayloadAction<number>) => ({ fireAtMs, isRinging: false }),
    testAlarmEventReceived(state, { payload: event }: PayloadAction<ReminderEvent>) {
      state.isRinging = event.type === "reminderFired";
      if (!state.isRinging && event.type !== "reminderSnoozed") state.fireAtMs = null;
    },
  },
});

export const { testAlarmScheduled, testAlarmEventReceived } = testAlarmSlice.actions;
