import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colours, radii, spacing } from "@/theme";

interface ListGroupProps {
  children: ReactNode;
  /** "sheet" has no frame, and extends its rows to the edges of a `Sheet`. */
  variant?: "card" | "sheet";
}

/** Draws a divider between rows. */
export function ListGroup({ children, variant = "card" }: ListGroupProps) {
  return (
    <View style={styles[variant]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, variant === "sheet" && styles.insetDivider]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
  sheet: { marginHorizontal: -spacing.lg },
  divider: { height: 1, backgroundColor: colours.divider },
  insetDivider: { marginHorizontal: spacing.lg },
});
