import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

import type { HapticEffect, Haptics } from "@/services/Haptics";

// These constants exist at minSdkVersion. The library rejects Confirm below API 30, and Toggle_On and Drag_Start below API 34.
const FEEDBACK_BY_EFFECT: Record<HapticEffect, AndroidHaptics> = {
  toggle: AndroidHaptics.Virtual_Key,
  dragStart: AndroidHaptics.Long_Press,
  dragEnd: AndroidHaptics.Context_Click,
  delete: AndroidHaptics.Long_Press,
};

export const androidHaptics: Haptics = {
  playEffect: (effect) => void performAndroidHapticsAsync(FEEDBACK_BY_EFFECT[effect]),
};
