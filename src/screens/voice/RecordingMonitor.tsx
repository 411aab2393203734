import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_RECORDING_DURATION_SEC } from "@/domain/notes/note";
import { SECOND_MS } from "@/domain/time/durations";
import { formatDuration } from "@/i18n/dateTimeFormats";
import type { Recording } from "@/services/VoiceRecorder";
import { colours, radii, sizes, spacing, surfaces } from "@/theme";

const POLL_INTERVAL_MS = 100;
const BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 80;

interface RecordingMonitorProps {
  /** Null before the recording starts. */
  recording: Recording | null;
  /** Called when the recorder stops by itself. */
  onEnded: () => void;
}

/** The status, timer and recent input levels of a recording. */
export function RecordingMonitor({ recording, onEnded }: RecordingMonitorProps) {
  const { t } = useTranslation();
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState(() => new Array<number>(BAR_COUNT).fill(0));
  const handleEnded = useEffectEvent(onEnded);

  useEffect(() => {
    if (!recording) return;
    const intervalId = setInterval(() => {
      const status = recording.getStatus();
      setDurationMs(status.durationMs);
      setLevels((previousLevels) => [...previousLevels.slice(1), status.level]);
      if (status.hasEnded) handleEnded();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [recording]);

  return (
    <ScrollView contentContainerStyle={styles.monitor}>
      <View style={[styles.status, surfaces.outlined]}>
        <View style={[styles.statusDot, recording && styles.recordingDot]} />
        <AppText aria-live="polite" variant="chip" colour={colours.textSecondary}>
          {t(recording ? "voice.recording" : "voice.ready")}
        </AppText>
      </View>
      <AppText role="timer" variant="display" maxFontSizeMultiplier={1.2} style={styles.timer}>
        {formatDuration(durationMs / SECOND_MS)}
      </AppText>
      <AppText variant="body" colour={colours.textSecondary}>
        {t("voice.limit", { duration: formatDuration(MAX_RECORDING_DURATION_SEC) })}
      </AppText>
      <View style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT), opacity: 0.25 + (0.75 * index) / BAR_COUNT },
            ]}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  monitor: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md },
  status: {
    minHeight: sizes.chip,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  statusDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colours.textMuted },
  recordingDot: { backgroundColor: colours.recording },
  timer: { fontVariant: ["tabular-nums"] },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: spacing.xxl },
  bar: { width: 4, borderRadius: radii.round, backgroundColor: colours.link },
});
