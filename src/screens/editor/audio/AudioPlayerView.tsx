import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ExclamationTriangleIcon, PauseIcon, SolidPlayIcon } from "@/components/ui/icons";
import { formatDuration } from "@/i18n/dateTimeFormats";
import { colours, getHitSlop, radii, sizes, spacing, surfaces } from "@/theme";

import { SeekBar } from "./SeekBar";
import { useAudioPlayer } from "./useAudioPlayer";

interface AudioPlayerViewProps {
  audioPath: string;
  /** Null for an imported recording of unknown length. */
  storedDurationSec: number | null;
  accent: string;
}

export function AudioPlayerView({ audioPath, storedDurationSec, accent }: AudioPlayerViewProps) {
  const { t } = useTranslation();
  const { player, status, isFileMissing } = useAudioPlayer(audioPath);
  const { isPlaying, positionSec } = status;
  const durationSec = storedDurationSec ?? status.durationSec;
  const ButtonIcon = isPlaying ? PauseIcon : SolidPlayIcon;

  if (isFileMissing || status.hasError) {
    return (
      <View style={[styles.player, styles.unavailablePlayer]}>
        <ExclamationTriangleIcon size={20} color={accent} />
        <AppText variant="chip" colour={accent} style={styles.message}>
          {t(isFileMissing ? "voice.player.missing" : "voice.player.unplayable")}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.player}>
      <Pressable
        role="button"
        aria-label={t(isPlaying ? "voice.player.pause" : "voice.player.play")}
        hitSlop={getHitSlop(sizes.iconButton)}
        onPress={() => (isPlaying ? player?.pause() : player?.play())}
        style={({ pressed }) => [styles.playButton, { backgroundColor: accent }, pressed && surfaces.pressed]}
      >
        <ButtonIcon size={20} color={colours.noteHighlight} strokeWidth={3} />
      </Pressable>
      <SeekBar
        positionSec={positionSec}
        durationSec={durationSec}
        colour={accent}
        onSeek={(seconds) => player?.seekTo(seconds)}
      />
      <AppText variant="label" colour={accent} maxFontSizeMultiplier={1.4} style={styles.time}>
        {`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingStart: spacing.sm,
    paddingEnd: 14,
    borderRadius: radii.card,
    backgroundColor: colours.noteControlFill,
  },
  unavailablePlayer: { paddingStart: 14, paddingVertical: spacing.sm },
  message: { flex: 1 },
  playButton: {
    width: sizes.iconButton,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  time: { fontVariant: ["tabular-nums"] },
});
