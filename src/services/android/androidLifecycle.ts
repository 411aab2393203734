import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import type { AppLifecycle } from "@/services/AppLifecycle";

export function createAndroidLifecycle(): AppLifecycle {
  const initialTimeZone = getCalendars()[0].timeZone;

  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
      return () => subscription.remove();
    },
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== initialTimeZone,
    reloadRuntime: () => reloadAppAsync("The time zone changed"),
  };
}
