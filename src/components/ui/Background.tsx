import { memo, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { colours } from "@/theme";

const GLOWS = [
  { name: "top", cx: 100, cy: 0, opacity: 0.25 },
  { name: "bottom", cx: 0, cy: 200, opacity: 0.15 },
];

/** A gradient with two stops shows bands on a dark background, so the opacity eases out over several. */
const STOP_OFFSETS = [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9, 1];

export const Background = memo(function Background() {
  const gradientId = useId();
  return (
    <Svg style={styles.canvas} width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
      <Defs>
        {GLOWS.map(({ name, cx, cy, opacity }) => (
          <RadialGradient key={name} id={gradientId + name} cx={cx} cy={cy} r={105} gradientUnits="userSpaceOnUse">
            {STOP_OFFSETS.map((offset) => (
              <Stop key={offset} offset={offset} stopColor={colours.glow} stopOpacity={opacity * (1 - offset) ** 2} />
            ))}
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map(({ name }) => (
        <Rect key={name} width={100} height={200} fill={`url(#${gradientId}${name})`} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  canvas: { position: "absolute", pointerEvents: "none" },
});
