import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MicrophoneIcon } from "@/components/ui/icons";
import { colours, radii, spacing, surfaces } from "@/theme";

export function RecordButton({ isRecording, onPress }: { isRecording: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.button, pressed && surfaces.pressed]}>
      <View style={styles.ring}>
        <View style={styles.disc}>
          {isRecording ? <View style={styles.stopSymbol} /> : <MicrophoneIcon size={36} color={colours.textPrimary} />}
        </View>
      </View>
      <AppText variant="strong">{t(isRecording ? "voice.stop" : "voice.record")}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center", alignItems: "center", gap: spacing.sm, marginBottom: 56 },
  ring: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colours.recordingTint },
  disc: {
    width: 84,
    height: 84,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colours.recording,
  },
  stopSymbol: { width: 28, height: 28, borderRadius: spacing.sm, backgroundColor: colours.textPrimary },
});
