import { useTranslation } from "react-i18next";

import { ReminderSheet } from "@/components/reminders/ReminderSheet";
import { useReminderPermissions } from "@/components/reminders/useReminderPermissions";
import { Banner } from "@/components/ui/Banner";
import type { ReminderDraft, ReminderTarget } from "@/domain/reminders/reminder";
import { createDraftFromReminder } from "@/domain/reminders/reminderDraft";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectActiveReminder, selectTargetText } from "@/store/reminders/reminderSelectors";
import { removeReminder, setReminder } from "@/store/reminders/reminderThunks";

interface StoredReminderSheetProps {
  target: ReminderTarget;
  isChecklist: boolean;
  onClosed: () => void;
}

/** Sets, edits or removes the stored reminder of `target`. */
export function StoredReminderSheet({ target, isChecklist, onClosed }: StoredReminderSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { saveWithPermissionCheck, explainer } = useReminderPermissions();
  const reminder = useAppSelector((state) => selectActiveReminder(state, target));
  const targetText = useAppSelector((state) => selectTargetText(state, target));
  const reopenedTarget = target.lineId === null ? "checklist" : "line";

  function submitDraft(draft: ReminderDraft | null, closeSheet: () => void): void {
    const save = () => dispatch(draft ? setReminder(target, draft) : removeReminder(target));
    void saveWithPermissionCheck(draft, { save, finish: closeSheet });
  }

  return (
    <ReminderSheet
      subtitle={targetText}
      existingDraft={reminder ? createDraftFromReminder(reminder) : null}
      reopenedTarget={isChecklist ? reopenedTarget : null}
      onSubmit={submitDraft}
      onClosed={onClosed}
    >
      {reminder?.hasScheduleError && <Banner message={t("reminders.scheduleErrorMessage")} />}
      {explainer}
    </ReminderSheet>
  );
}
