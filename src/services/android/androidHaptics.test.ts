import { performAndroidHapticsAsync } from "expo-haptics";

import { androidHaptics } from "./androidHaptics";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), performAndroidHapticsAsync: jest.fn() }));

it.each(["toggle", "dragStart", "dragEnd", "delete"])("plays %s with a feedback constant that exists on API 26", (effect) => {
  androidHaptics.playEffect(effect);

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^(clock-tick|context-click|keyboard-tap|long-press|virtual-key)$/),
  );
});
