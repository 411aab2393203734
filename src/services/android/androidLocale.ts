import { getCalendars, getLocales, Weekday } from "expo-localization";

import type { AppLifecycle } from "@/services/AppLifecycle";
import type { LocalePreferences, LocaleService } from "@/services/LocaleService";

function readPreferences(): LocalePreferences {
  // The library's types allow null calendar fields, which only browsers report.
  const { timeZone, uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    languageTag: getLocales()[0].languageTag,
    timeZone: timeZone ?? "UTC",
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}

export function createAndroidLocale(lifecycle: AppLifecycle): LocaleService {
  let preferences = readPreferences();

  // The preferences are edited in system settings, so a change is followed by a return to the foreground.
  lifecycle.subscribe((isActive) => {
    if (!isActive) return;
    const currentPreferences = readPreferences();
    if (JSON.stringify(currentPreferences) !== JSON.stringify(preferences)) preferences = currentPreferences;
  });

  return { getPreferences: () => preferences };
}
