import { StyleSheet, View } from "react-native";

import { colours, radii } from "@/theme";

interface ProgressBarProps {
  value: number;
  maxValue: number;
  colour: string;
  trackColour?: string;
}

/** Fills the free width of its row. The text beside it gives the value to screen readers. */
export function ProgressBar({ value, maxValue, colour, trackColour = colours.noteDivider }: ProgressBarProps) {
  const percentage = maxValue > 0 ? Math.min(100, (100 * value) / maxValue) : 0;
  return (
    <View style={[styles.track, { backgroundColor: trackColour }]}>
      <View style={[styles.indicator, { width: `${percentage}%`, backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 4, borderRadius: radii.round, pointerEvents: "none" },
  indicator: { height: 4, borderRadius: radii.round },
});
