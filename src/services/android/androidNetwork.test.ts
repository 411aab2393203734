import NetInfo from "@react-native-community/netinfo";

import { createAndroidNetwork } from "./androidNetwork";

jest.mock("@react-native-community/netinfo", () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

it("disables the reachability probe", () => {
  createAndroidNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])("reports isConnected=%s as isOnline=%s, regardless of reachability", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createAndroidNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
