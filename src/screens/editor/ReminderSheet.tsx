import { useTranslation } from "react-i18next";

import { ReminderForm } from "@/components/reminders/ReminderForm";
import { useExactAlarmCheck } from "@/components/reminders/useExactAlarmCheck";
import { Banner } from "@/components/ui/Banner";
import { Sheet } from "@/components/ui/Sheet";
import type { ReminderDraft, ReminderTarget } from "@/domain/reminders/reminder";
import { createDraftFromReminder } from "@/domain/reminders/reminderDraft";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectActiveReminder, selectTargetText } from "@/store/reminders/reminderSelectors";
import { removeReminder, setReminder } from "@/store/reminders/reminderThunks";

interface ReminderSheetProps {
  target: ReminderTarget;
  isChecklist: boolean;
  onClosed: () => void;
}

/** Sets, edits or removes the stored reminder of `target`. */
export function ReminderSheet({ target, isChecklist, onClosed }: ReminderSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { saveWithAccessCheck, explainer } = useExactAlarmCheck();
  const reminder = useAppSelector((state) => selectActiveReminder(state, target));
  const targetText = useAppSelector((state) => selectTargetText(state, target));
  const reopenedTarget = target.lineId === null ? "checklist" : "line";

  function submitDraft(draft: ReminderDraft | null, closeSheet: () => void): void {
    const save = () => dispatch(draft ? setReminder(target, draft) : removeReminder(target));
    saveWithAccessCheck(draft, { save, finish: closeSheet });
  }

  return (
    <Sheet title={t("reminders.sheetTitle")} subtitle={targetText} onClosed={onClosed}>
      {(closeSheet) => (
        <>
          {reminder?.hasScheduleError && <Banner message={t("reminders.scheduleErrorMessage")} />}
          <ReminderForm
            existingDraft={reminder ? createDraftFromReminder(reminder) : null}
            reopenedTarget={isChecklist ? reopenedTarget : null}
            onSubmit={(draft) => submitDraft(draft, closeSheet)}
          />
          {explainer}
        </>
      )}
    </Sheet>
  );
}
