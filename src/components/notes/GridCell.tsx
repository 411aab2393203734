import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/** Sends layout events to the latest `onLayout`. FlashList's earlier handlers throw if their index is no longer in the data. */
export function GridCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
