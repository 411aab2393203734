import { PixelRatio, StyleSheet } from "react-native";

import { sizes, spacing, typography } from "@/theme";

const LEADING_COLUMN_WIDTH = 52;

/** The height of a one-line row. Controls of this height stay centred on the first line of wrapped text. */
export const ROW_HEIGHT = 2 * spacing.md + typography.editor.lineHeight * PixelRatio.getFontScale();

/** The columns that every row of the checklist shares. */
export const rowStyles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  leadingColumn: {
    width: LEADING_COLUMN_WIDTH,
    height: ROW_HEIGHT,
    justifyContent: "center",
    paddingStart: sizes.notePadding,
  },
  textColumn: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.md },
});
