export interface LocalePreferences {
  /** BCP 47 tag for date formats. */
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface LocaleService {
  /** Returns the same object until a preference changes, so it is cheap to call during a render. */
  getPreferences(): LocalePreferences;
}
