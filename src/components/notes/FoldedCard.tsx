import { memo, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { NoteColour } from "@/domain/notes/note";
import { notePalettes, radii } from "@/theme";

const FOLD_SIZE = 20;

interface FoldedCardProps {
  colour: NoteColour;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Three parts that overlap by 1 dp, so that the cut corner is transparent and no seam shows at fractional densities. */
const CardShape = memo(function CardShape({ colour }: { colour: NoteColour }) {
  const { background, accent } = notePalettes[colour];
  return (
    <>
      <View style={[styles.upperPart, { backgroundColor: background }]} />
      <View style={[styles.lowerPart, { backgroundColor: background }]} />
      <Svg width={FOLD_SIZE + 1} height={FOLD_SIZE + 1} viewBox="-1 -1 21 21" style={styles.fold}>
        <Path d="M-1 -1H20V0L0 20H-1Z" fill={background} />
        <Path d="M20 0L0 20V7Q0 0 7 0Z" fill={accent} fillOpacity={0.26} />
      </Svg>
    </>
  );
});

/** A note-coloured card with a folded bottom-right corner. */
export function FoldedCard({ colour, style, children }: FoldedCardProps) {
  return (
    <View>
      <CardShape colour={colour} />
      <View style={style}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  upperPart: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: FOLD_SIZE,
    left: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lowerPart: {
    position: "absolute",
    right: FOLD_SIZE,
    bottom: 0,
    left: 0,
    height: FOLD_SIZE + 1,
    borderBottomLeftRadius: radii.card,
  },
  fold: { position: "absolute", right: 0, bottom: 0 },
});
