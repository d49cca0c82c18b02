import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The test renderer has no layout engine: lists get a phone-sized viewport and 60-point rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The test renderer has no native view handles, which the sheet library reports on every opening.
const NATIVE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;
console.warn = (...parameters) =>
  parameters[0] !== NATIVE_HANDLE_WARNING && printWarning(...parameters);

// React reports crashes, missing keys and state updates outside act() through console.error.
beforeEach(() => {
  jest.spyOn(console, "error").mockClear();
});
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
