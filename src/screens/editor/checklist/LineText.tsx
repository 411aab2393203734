import { useEffect, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { colours, motion } from "@/theme";

/** The height of Geist's own strike-through, as a fraction of the line height from the top. */
const STRIKE_OFFSET = 0.54;

const AnimatedLine = Animated.createAnimatedComponent(Line);

function AnimatedStrike({ bounds: { x, y, width, height } }: { bounds: LayoutRectangle }) {
  const drawnFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ x2: x + width * drawnFraction.get() }));
  const strikeY = y + height * STRIKE_OFFSET;
  useEffect(() => drawnFraction.set(withTiming(1, motion.medium)), [drawnFraction]);
  return (
    <AnimatedLine
      x1={x}
      y1={strikeY}
      y2={strikeY}
      stroke={colours.noteTextDone}
      strokeWidth={1.2}
      animatedProps={animatedProps}
    />
  );
}

/** Draws one stroke across each wrapped row of `text`. */
function TextWithAnimatedStrike({ text }: { text: string }) {
  const [rowBounds, setRowBounds] = useState<readonly LayoutRectangle[]>([]);
  return (
    <View>
      <AppText variant="editor" colour={colours.noteTextDone} onTextLayout={(event) => setRowBounds(event.nativeEvent.lines)}>
        {text}
      </AppText>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {rowBounds.map((bounds) => (
          <AnimatedStrike key={bounds.y} bounds={bounds} />
        ))}
      </Svg>
    </View>
  );
}

export function LineText({ text, isDone, isAnimating }: { text: string; isDone: boolean; isAnimating: boolean }) {
  if (isDone && isAnimating) return <TextWithAnimatedStrike text={text} />;
  return (
    <AppText variant="editor" colour={colours.noteText} style={isDone && styles.done}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  done: { color: colours.noteTextDone, textDecorationLine: "line-through" },
});
