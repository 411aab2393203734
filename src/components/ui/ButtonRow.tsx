import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

/** Lays buttons out side by side, with equal widths and heights. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
});
