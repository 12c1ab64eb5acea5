import { isTaskDefined } from "expo-task-manager";
import { AppRegistry } from "react-native";
import "..";

// Both phones have the native code of these libraries, and Jest has not.
jest.mock("@maplibre/maplibre-react-native", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-location/next", () => ({}));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("expo-sensors", () => ({ Pedometer: {} }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("react-native-view-shot", () => ({}));

// The other platform's health library is loaded for real, with no native code behind it, as it is on a phone.
function mockOnlyOn(platform, library) {
  return jest.requireActual("react-native").Platform.OS === platform
    ? { ComparisonPredicateOperator: {} }
    : jest.requireActual(library);
}
jest.mock("@kingstinct/react-native-healthkit", () => mockOnlyOn("ios", "@kingstinct/react-native-healthkit"));
jest.mock("react-native-health-connect", () => mockOnlyOn("android", "react-native-health-connect"));

test.each(["footprints", "check-for-notices"])("the %s task is defined before any screen is drawn", (task) => {
  expect(isTaskDefined(task)).toBe(true);
});

test("the app is registered under the name that the native side starts", () => {
  expect(AppRegistry.getAppKeys()).toContain("main");
});
