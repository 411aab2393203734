import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme";

export const LEADING_COLUMN_WIDTH = 52;

/** The columns that every row of the checklist shares. */
export const rowStyles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  leadingColumn: {
    width: LEADING_COLUMN_WIDTH,
    height: sizes.touchTarget,
    justifyContent: "center",
    paddingStart: sizes.notePadding,
  },
  textColumn: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.md },
});
