import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { formatDuration } from "@/i18n/dateTimeFormats";
import { sizes } from "@/theme";

const ACCESSIBILITY_STEP_SEC = 5;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  colour: string;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, colour, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [draggedPositionSec, setDraggedPositionSec] = useState<number | null>(null);
  const clampPosition = (seconds: number) => Math.min(durationSec, Math.max(0, seconds));
  // On Android `locationX` is relative to whichever view is under the finger, so only the first event's value is used.
  const originXRef = useRef(0);
  const getTouchedPosition = ({ nativeEvent }: GestureResponderEvent) =>
    clampPosition(((nativeEvent.pageX - originXRef.current) / width) * durationSec);
  const previewPosition = (event: GestureResponderEvent) => setDraggedPositionSec(getTouchedPosition(event));

  function startDrag(event: GestureResponderEvent): void {
    originXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    previewPosition(event);
  }

  function commitPosition(event: GestureResponderEvent): void {
    onSeek(getTouchedPosition(event));
    setDraggedPositionSec(null);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("voice.player.position")}
      aria-valuetext={formatDuration(positionSec)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(clampPosition(positionSec + (actionName === "increment" ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC)))
      }
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={previewPosition}
      onResponderRelease={commitPosition}
      onResponderTerminate={() => setDraggedPositionSec(null)}
      style={styles.touchArea}
    >
      <ProgressBar value={draggedPositionSec ?? positionSec} maxValue={durationSec} colour={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, height: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
});
