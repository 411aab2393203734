import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { ColourPicker } from "@/components/notes/ColourPicker";
import { useReminderPermissions } from "@/components/reminders/useReminderPermissions";
import { Screen } from "@/components/Screen";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { PageActions } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { createCapturePreview } from "@/domain/notes/createCapturePreview";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/domain/notes/note";
import type { CaptureInput, NoteDraft } from "@/domain/notes/noteDraft";
import { resolveDraft } from "@/domain/reminders/reminderDraft";
import { truncateText } from "@/domain/text/textLimits";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useIsHeightCompact } from "@/hooks/useIsHeightCompact";
import { useServices } from "@/hooks/useServices";
import { addDraftToChecklist, createNoteFromDraft } from "@/store/notes/captureThunks";
import { colours, spacing } from "@/theme";

import { DraftCard } from "./DraftCard";
import { DraftReminder } from "./DraftReminder";
import { ExistingListOffer } from "./ExistingListOffer";

interface ParsePreviewProps {
  input: CaptureInput;
  /** Called once `input` has been saved or discarded. */
  onInputConsumed?: () => void;
  /** Leaves the preview. */
  onFinish: () => void;
}

export function ParsePreview({ input, onInputConsumed, onFinish }: ParsePreviewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const now = useCurrentMinute();
  const { saveWithPermissionCheck, explainer } = useReminderPermissions();
  const [{ parsedDraft, plainDraft, warnings }] = useState(() => createCapturePreview(input, clock.getNow()));
  const [draft, setDraft] = useState(parsedDraft);
  const [colour, setColour] = useState(useAppSelector((state) => state.settings.defaultColour));
  // Disables the buttons, so that a second press during the screen transition does not save a second note.
  const [isInputConsumed, setIsInputConsumed] = useState(false);
  const SecondaryActions = useIsHeightCompact() ? ButtonRow : Fragment;
  const isReminderInPast = draft.reminder !== null && resolveDraft(draft.reminder, now).error !== null;

  function consumeInput(): void {
    setIsInputConsumed(true);
    onInputConsumed?.();
  }

  function saveDraft(savedDraft: NoteDraft, checklistId?: string): void {
    function save(): void {
      dispatch(checklistId ? addDraftToChecklist(savedDraft, checklistId) : createNoteFromDraft(savedDraft, colour));
      consumeInput();
    }
    void saveWithPermissionCheck(savedDraft.reminder, { save, finish: onFinish });
  }

  function saveAsPlainText(): void {
    const isTitleEdited = draft.title !== parsedDraft.title;
    saveDraft(isTitleEdited ? { ...plainDraft, title: draft.title } : plainDraft);
  }

  function discardInput(): void {
    consumeInput();
    onFinish();
  }

  const footer = (
    <PageActions>
      <Button
        label={t("capture.preview.confirm")}
        isDisabled={isInputConsumed || isReminderInPast}
        onPress={() => saveDraft(draft)}
      />
      <SecondaryActions>
        <Button
          variant="secondary"
          label={t("capture.preview.saveAsPlainText")}
          isDisabled={isInputConsumed}
          onPress={saveAsPlainText}
        />
        <Button variant="plain" label={t("common.cancel")} isDisabled={isInputConsumed} onPress={discardInput} />
      </SecondaryActions>
    </PageActions>
  );

  return (
    <Screen header={<ScreenHeader title={t("capture.preview.title")} />} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {(parsedDraft.isChecklist || parsedDraft.reminder) && (
          <AppText variant="card" colour={colours.textSecondary} isCentred numberOfLines={2} style={styles.source}>
            {t("capture.preview.source", { text: truncateText(plainDraft.body, MAX_TITLE_LENGTH).replaceAll("\n", " ") })}
          </AppText>
        )}
        {warnings.map(({ type, phrase = "" }) => (
          <Banner key={type} message={t(`capture.preview.warnings.${type}`, { phrase, limit: MAX_BODY_LENGTH })} />
        ))}
        <DraftCard draft={draft} colour={colour} onChange={setDraft} />
        <ExistingListOffer draft={draft} onAccept={(checklistId) => !isInputConsumed && saveDraft(draft, checklistId)} />
        <DraftReminder draft={draft} onChange={(reminder) => setDraft({ ...draft, reminder })} />
        <Section title={t("common.colour")}>
          <ColourPicker selectedColour={colour} onSelect={setColour} />
        </Section>
      </KeyboardAwareScrollView>
      {explainer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, padding: spacing.lg, paddingTop: 6 },
  source: { marginBottom: -spacing.sm },
});
