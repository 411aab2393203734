import { useState } from "react";

import { OverlayWindow } from "@/components/ui/OverlayWindow";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import { useAppSelector } from "@/hooks/useAppStore";

import { ExactAlarmExplainer } from "./ExactAlarmExplainer";

interface SaveSteps {
  /** Stores the reminder. */
  save?: () => void;
  /** Leaves the form. */
  finish: () => void;
}

/** Shows the explainer before an alarm is saved without exact-alarm access. The caller renders `explainer`. */
export function useExactAlarmCheck() {
  const hasAccess = useAppSelector((state) => state.permissions.hasExactAlarmAccess);
  const [remainingSteps, setRemainingSteps] = useState<SaveSteps | null>(null);

  function runSteps({ save, finish }: SaveSteps): void {
    setRemainingSteps(null);
    save?.();
    finish();
  }

  function saveWithAccessCheck(reminder: ReminderDraft | null, steps: Required<SaveSteps>): void {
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

  return { saveWithAccessCheck, explainer };
}
