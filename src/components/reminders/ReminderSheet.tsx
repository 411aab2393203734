import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Sheet } from "@/components/ui/Sheet";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import { createDefaultDraft, moveRepeatStartToToday, resolveDraft } from "@/domain/reminders/reminderDraft";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatOccurrence, formatTimeUntil } from "@/i18n/reminderLabels";
import { colours, spacing } from "@/theme";

import { RepeatPicker } from "./RepeatPicker";
import { StrengthPicker } from "./StrengthPicker";
import { TimeFields } from "./TimeFields";

interface ReminderSheetProps {
  subtitle: string;
  /** Null for a new reminder. */
  existingDraft: ReminderDraft | null;
  /** What a repeat reopens on each day that it is due; null for a text note. */
  reopenedTarget: "line" | "checklist" | null;
  /** `draft` is null when the user removes the reminder. */
  onSubmit: (draft: ReminderDraft | null, closeSheet: () => void) => void;
  onClosed: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ReminderSheet({ subtitle, existingDraft, reopenedTarget, onSubmit, onClosed, children }: ReminderSheetProps) {
  const { t } = useTranslation();
  const preferences = useServices().locale.getPreferences();
  const now = useCurrentMinute();
  const [draft, setDraft] = useState(() =>
    existingDraft ? moveRepeatStartToToday(existingDraft, now) : createDefaultDraft(now),
  );
  // Fixed at mount, so that the buttons do not change while the sheet closes.
  const [isExisting] = useState(existingDraft !== null);
  const { firstOccurrence, error } = resolveDraft(draft, now);

  function renderFooter(closeSheet: () => void) {
    const occurrence = formatOccurrence(firstOccurrence, now, preferences);
    return (
      <>
        {error === null && (
          <AppText aria-live="polite" variant="caption" colour={colours.textSecondary} isCentred style={styles.summary}>
            {t("reminders.next", { occurrence, duration: formatTimeUntil(firstOccurrence, now) })}
          </AppText>
        )}
        <ButtonRow>
          {isExisting && (
            <Button variant="destructive" label={t("reminders.remove")} onPress={() => onSubmit(null, closeSheet)} />
          )}
          <Button
            label={t(isExisting ? "common.save" : "reminders.set")}
            isDisabled={error !== null}
            onPress={() => onSubmit(draft, closeSheet)}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <Sheet title={t("reminders.sheetTitle")} subtitle={subtitle} renderFooter={renderFooter} onClosed={onClosed}>
      {() => (
        <>
          {children}
          <TimeFields
            fireAt={new Date(draft.fireAt)}
            onChange={(fireAt) => setDraft({ ...draft, fireAt: fireAt.toISOString(), localTime: null })}
          />
          {error === "timeInPast" && <Banner message={t("reminders.errors.timeInPast")} />}
          <RepeatPicker draft={draft} onChange={setDraft} />
          {error === "noWeekday" && <Banner message={t("reminders.errors.noWeekday")} />}
          {reopenedTarget && draft.repeat !== "none" && (
            <AppText variant="caption" colour={colours.textMuted}>
              {t(`reminders.reopens.${reopenedTarget}`)}
            </AppText>
          )}
          <StrengthPicker selectedStrength={draft.strength} onSelect={(strength) => setDraft({ ...draft, strength })} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.xs },
});
