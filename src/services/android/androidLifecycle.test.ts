import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import { createAndroidLifecycle } from "./androidLifecycle";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

beforeEach(() => getCalendars.mockReturnValue([{ timeZone: "Europe/London" }]));

it.each([
  ["active", true],
  ["background", false],
])("reports the app state %s as isActive=%s", (appState, expectedIsActive) => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  createAndroidLifecycle().subscribe(listener);

  addEventListener.mock.lastCall[1](appState);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});

it.each([
  ["Europe/London", false],
  ["America/New_York", true],
])("compares %s with the time zone at start: changed=%s", (timeZone, expectedHasChanged) => {
  const lifecycle = createAndroidLifecycle();

  getCalendars.mockReturnValue([{ timeZone }]);

  expect(lifecycle.hasTimeZoneChanged()).toBe(expectedHasChanged);
});
