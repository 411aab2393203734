import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** True on a short screen, and when large text has the same effect. */
export function useIsHeightCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
