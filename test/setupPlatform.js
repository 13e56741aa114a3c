require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");
require("react-native-reanimated").setUpTests();

jest.mock("react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings");
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

// The preset ends each native-driven animation from a real 16 ms timer, outside `act`, and the tab
// navigator then sets state. Jest draws no frames, so these animations never end instead.
require("react-native").NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  () => {},
);

require("@testing-library/react-native").configure({ asyncUtilTimeout: 15_000 });
