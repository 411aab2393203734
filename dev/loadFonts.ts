import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";
import { loadAsync } from "expo-font";

/** The Android build embeds these fonts, so only the preview loads them. */
export function loadFonts(): Promise<void> {
  return loadAsync({ Geist_400Regular, Geist_500Medium, Geist_600SemiBold, Geist_700Bold });
}
