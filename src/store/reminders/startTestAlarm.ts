import { TEST_ALARM } from "@/domain/reminders/osAlarmIds";
import { SECOND_MS } from "@/domain/time/durations";
import { i18n } from "@/i18n";
import { toastShown } from "@/store/toast/toastSlice";
import { showFailureToast } from "@/store/toast/toastThunks";
import type { AppThunk } from "@/store/types";

import { createTestAlarmRequest } from "./selectScheduleRequests";
import { testAlarmScheduled } from "./testAlarmSlice";

const TEST_ALARM_DELAY_SEC = 5;

/** Rings an alarm through the same path as a reminder, after a delay that leaves time to lock the phone. */
export function startTestAlarm(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      // The test alarm's `revision` is constant, so the scheduler would keep the occurrence of an earlier test.
      await services.reminderScheduler.cancel(TEST_ALARM.osAlarmId);
      const fireAtMs = services.clock.getNow().getTime() + TEST_ALARM_DELAY_SEC * SECOND_MS;
      // Scheduled here, because the test alarm has no badge on which to show a failure.
      await services.reminderScheduler.schedule(createTestAlarmRequest(fireAtMs));
      dispatch(testAlarmScheduled(fireAtMs));
      dispatch(toastShown({ message: i18n.t("toasts.testAlarmScheduled", { count: TEST_ALARM_DELAY_SEC }) }));
    } catch (error) {
      dispatch(showFailureToast(i18n.t("toasts.testAlarmFailed"), error));
    }
  };
}
