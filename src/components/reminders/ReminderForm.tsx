import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { ReminderDraft } from "@/domain/reminders/reminder";
import { createDefaultDraft, resolveDraft } from "@/domain/reminders/reminderDraft";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatOccurrence, formatTimeUntil } from "@/i18n/reminderLabels";
import { colours } from "@/theme";

import { RepeatPicker } from "./RepeatPicker";
import { StrengthPicker } from "./StrengthPicker";
import { TimeFields } from "./TimeFields";

interface ReminderFormProps {
  /** Null for a new reminder. */
  existingDraft: ReminderDraft | null;
  /** What a repeat reopens on each day that it is due; null for a text note. */
  reopenedTarget: "line" | "checklist" | null;
  /** `draft` is null when the user removes the reminder. */
  onSubmit: (draft: ReminderDraft | null) => void;
}

/** The content of the reminder sheet. */
export function ReminderForm({ existingDraft, reopenedTarget, onSubmit }: ReminderFormProps) {
  const { t } = useTranslation();
  const preferences = useServices().locale.getPreferences();
  const now = useCurrentMinute();
  const [draft, setDraft] = useState(() => existingDraft ?? createDefaultDraft(now));
  // Fixed at mount, so that the buttons do not change while the sheet closes.
  const [isExisting] = useState(existingDraft !== null);
  const { firstOccurrence, error } = resolveDraft(draft, now);
  const summary = error
    ? t(`reminders.errors.${error}`)
    : t("reminders.next", {
        occurrence: formatOccurrence(firstOccurrence, now, preferences),
        duration: formatTimeUntil(firstOccurrence, now),
      });

  return (
    <>
      <TimeFields
        fireAt={new Date(draft.fireAt)}
        onChange={(fireAt) => setDraft({ ...draft, fireAt: fireAt.toISOString(), localTime: null })}
      />
      <RepeatPicker draft={draft} onChange={setDraft} />
      <StrengthPicker selectedStrength={draft.strength} onSelect={(strength) => setDraft({ ...draft, strength })} />
      <View aria-live="polite">
        <AppText variant="caption" colour={error ? colours.warning : colours.textSecondary} isCentred>
          {summary}
        </AppText>
        {reopenedTarget && draft.repeat !== "none" && (
          <AppText variant="caption" colour={colours.textSecondary} isCentred>
            {t(`reminders.reopens.${reopenedTarget}`)}
          </AppText>
        )}
      </View>
      <Button
        label={t(isExisting ? "common.save" : "reminders.set")}
        isDisabled={error !== null}
        onPress={() => onSubmit(draft)}
      />
      {isExisting && <Button variant="destructive" label={t("reminders.remove")} onPress={() => onSubmit(null)} />}
    </>
  );
}
