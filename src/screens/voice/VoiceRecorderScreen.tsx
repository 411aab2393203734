import { Redirect, usePreventRemove } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { HaloIcon } from "@/components/ui/HaloIcon";
import { ExclamationTriangleIcon, NoSymbolIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { PageActions } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useServices } from "@/hooks/useServices";
import { getNoteHref, navigateBack } from "@/navigation/routes";

import { RecordButton } from "./RecordButton";
import { RecordingMonitor } from "./RecordingMonitor";
import { useVoiceRecording } from "./useVoiceRecording";

export function VoiceRecorderScreen() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { state, startRecording, saveRecording, discardRecording } = useVoiceRecording();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const { phase } = state;
  const isRecording = phase === "recording";
  const header = <ScreenHeader navigationType="close" title={t("voice.title")} />;

  usePreventRemove(isRecording, () => setIsDiscardSheetOpen(true));
  useEffect(() => {
    if (phase === "discarded") navigateBack();
  }, [phase]);

  if (phase === "saved") return <Redirect href={getNoteHref(state.noteId)} />;

  if (phase === "denied" || phase === "failed") {
    const action =
      phase === "denied"
        ? { label: t("common.openSettings"), onPress: () => permissions.openAppSettings() }
        : { label: t("common.tryAgain"), onPress: startRecording };
    return (
      <Screen
        header={header}
        footer={
          <PageActions>
            <Button {...action} />
          </PageActions>
        }
      >
        <MessageView
          illustration={<HaloIcon icon={phase === "denied" ? NoSymbolIcon : ExclamationTriangleIcon} />}
          title={t(`voice.${phase}.title`)}
          message={t(`voice.${phase}.message`)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<RecordButton isRecording={isRecording} onPress={isRecording ? saveRecording : startRecording} />}
    >
      <RecordingMonitor recording={isRecording ? state.recording : null} onEnded={saveRecording} />
      {isDiscardSheetOpen && (
        <ConfirmSheet
          title={t("voice.discard.title")}
          message={t("voice.discard.message")}
          confirmLabel={t("voice.discard.confirm")}
          cancelLabel={t("voice.discard.cancel")}
          onConfirm={discardRecording}
          onClosed={() => setIsDiscardSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
