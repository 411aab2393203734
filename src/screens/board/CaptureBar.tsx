import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { MicrophoneIcon, PencilSquareIcon, PlusIcon } from "@/components/ui/icons";
import { useAppDispatch } from "@/hooks/useAppStore";
import { recordingRequested } from "@/store/launch/launchSlice";
import { colours, getControlSurface, radii, sizes, spacing } from "@/theme";

export function CaptureBar({ onCaptureStart }: { onCaptureStart: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function openQuickCapture(): void {
    onCaptureStart();
    router.navigate("/capture");
  }

  function openVoiceRecorder(): void {
    onCaptureStart();
    dispatch(recordingRequested());
    router.navigate("/voice");
  }

  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        onPress={openQuickCapture}
        style={({ pressed }) => [styles.prompt, getControlSurface(false, pressed)]}
      >
        <PencilSquareIcon size={20} color={colours.textMuted} />
        <AppText variant="body" colour={colours.textMuted} numberOfLines={1} style={styles.promptText}>
          {t("board.capturePrompt")}
        </AppText>
      </Pressable>
      <IconButton isLarge icon={MicrophoneIcon} label={t("board.voiceNote")} onPress={openVoiceRecorder} />
      <IconButton isLarge variant="primary" icon={PlusIcon} label={t("board.newNote")} onPress={openQuickCapture} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  prompt: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    borderRadius: radii.card,
  },
  promptText: { flex: 1 },
});
