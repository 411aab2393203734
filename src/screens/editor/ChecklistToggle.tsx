import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListBulletIcon } from "@/components/ui/icons";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { flushAllAutosaves } from "@/hooks/useAutosavedText";
import { disableChecklist, enableChecklist } from "@/store/notes/noteThunks";
import { selectNoteReminders } from "@/store/reminders/reminderSelectors";
import { colours, getControlSurface, getHitSlop, radii, sizes, spacing } from "@/theme";

export function ChecklistToggle({ noteId, isChecklist }: { noteId: string; isChecklist: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lineReminderCount = useAppSelector((state) => selectNoteReminders(state, noteId).filter(({ lineId }) => lineId).length);
  /** The number of reminders that the open confirmation asks about. */
  const [confirmationCount, setConfirmationCount] = useState<number | null>(null);
  const labelColour = isChecklist ? colours.textPrimary : colours.textSecondary;

  function toggleChecklist(): void {
    flushAllAutosaves();
    if (!isChecklist) dispatch(enableChecklist(noteId));
    else if (lineReminderCount > 0) setConfirmationCount(lineReminderCount);
    else dispatch(disableChecklist(noteId));
  }

  return (
    <>
      <Pressable
        role="switch"
        aria-checked={isChecklist}
        hitSlop={getHitSlop(sizes.iconButton)}
        onPress={toggleChecklist}
        style={({ pressed }) => [styles.toggle, getControlSurface(isChecklist, pressed)]}
      >
        <ListBulletIcon size={18} color={labelColour} />
        <AppText variant="chip" colour={labelColour}>
          {t("editor.checklist")}
        </AppText>
      </Pressable>
      {confirmationCount !== null && (
        <ConfirmSheet
          title={t("editor.disableChecklist.title")}
          message={t("editor.disableChecklist.message", { count: confirmationCount })}
          confirmLabel={t("editor.disableChecklist.confirm")}
          cancelLabel={t("editor.disableChecklist.cancel")}
          onConfirm={() => dispatch(disableChecklist(noteId))}
          onClosed={() => setConfirmationCount(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.iconButton,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});
