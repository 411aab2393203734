import { Easing } from "react-native-reanimated";

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips the animation when the phone asks for reduced motion. */
export const motion = {
  short: { duration: 120, easing },
  medium: { duration: 200, easing },
  long: { duration: 300, easing },
};
