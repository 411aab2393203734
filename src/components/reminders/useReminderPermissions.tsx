import { useState } from "react";

import { OverlayWindow } from "@/components/ui/OverlayWindow";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { requestNotificationsOnce } from "@/store/permissions/permissionThunks";

import { ExactAlarmExplainer } from "./ExactAlarmExplainer";

interface SaveSteps {
  /** Stores the reminder. */
  save?: () => void;
  /** Leaves the form. */
  finish: () => void;
}

/** Requests notifications, and exact-alarm access for an alarm, before a reminder is saved. The caller renders `explainer`. */
export function useReminderPermissions() {
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector((state) => state.permissions.hasExactAlarmAccess);
  const [remainingSteps, setRemainingSteps] = useState<SaveSteps | null>(null);

  function runSteps({ save, finish }: SaveSteps): void {
    setRemainingSteps(null);
    save?.();
    finish();
  }

  async function saveWithPermissionCheck(reminder: ReminderDraft | null, steps: Required<SaveSteps>): Promise<void> {
    // First, because the settings page or the return to a sharing app would cover this prompt.
    if (reminder) await dispatch(requestNotificationsOnce());
    if (reminder?.strength === "alarm" && !hasAccess) setRemainingSteps(steps);
    else runSteps(steps);
  }

  // Saving before the settings page opens keeps the reminder if the user never returns from it.
  function saveAndStay({ save, finish }: SaveSteps): void {
    setRemainingSteps({ finish });
    save?.();
  }

  function handleBack(steps: SaveSteps): void {
    if (steps.save) setRemainingSteps(null);
    else runSteps(steps);
  }

  const explainer = remainingSteps && (
    <OverlayWindow onRequestClose={() => handleBack(remainingSteps)}>
      <ExactAlarmExplainer
        onBack={() => handleBack(remainingSteps)}
        onOpenSettings={() => saveAndStay(remainingSteps)}
        onFinish={() => runSteps(remainingSteps)}
      />
    </OverlayWindow>
  );

  return { saveWithPermissionCheck, explainer };
}
