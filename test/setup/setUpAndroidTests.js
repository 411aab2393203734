/* global jest */

// Importing this library mocks Reanimated as an empty object, so it is loaded first and that mock is removed.
require("expo-router/testing-library");
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();

require("@shopify/flash-list/jestSetup");
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));

require("./failOnConsoleOutput");
require("./simulateInputFocus");
