import { addEventListener, configure, type NetInfoState } from "@react-native-community/netinfo";

import { createDeviceNetwork } from "../network";

// Jest has no XMLHttpRequest.
jest.mock("../transport");

test("reachability is probed on the app's own server", () => {
  createDeviceNetwork("https://api.example.com");

  expect(configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://api.example.com/healthz" }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("the state %j gives isOnline %s", (state, expectedIsOnline) => {
  const listener = jest.fn();
  createDeviceNetwork("https://api.example.com").subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
