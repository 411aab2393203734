import { useEffect } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path, Rect } from "react-native-svg";

import { colours, motion } from "@/theme";

const CHECK_PATH_LENGTH = 15;
const CHECK_PATH_PROPS = {
  d: "M6.5 11.5L9.7 14.7L15.5 7.7",
  fill: "none",
  stroke: colours.noteHighlight,
  strokeWidth: 2,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CheckboxMarkProps {
  isChecked: boolean;
  colour: string;
  size?: number;
  /** Draws the check mark as a stroke when it appears. */
  isAnimated?: boolean;
}

function AnimatedCheck() {
  const dashOffset = useSharedValue(CHECK_PATH_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  useEffect(() => dashOffset.set(withTiming(0, motion.medium)), [dashOffset]);
  return <AnimatedPath {...CHECK_PATH_PROPS} strokeDasharray={CHECK_PATH_LENGTH} animatedProps={animatedProps} />;
}

/** The drawing of a checkbox. Its parent handles presses and accessibility. */
export function CheckboxMark({ isChecked, colour, size = 22, isAnimated = false }: CheckboxMarkProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 22 22">
      <Rect
        x={0.75}
        y={0.75}
        width={20.5}
        height={20.5}
        rx={6.5}
        stroke={colour}
        strokeWidth={1.5}
        fill={isChecked ? colour : "none"}
      />
      {isChecked && (isAnimated ? <AnimatedCheck /> : <Path {...CHECK_PATH_PROPS} />)}
    </Svg>
  );
}
