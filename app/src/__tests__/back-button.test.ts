import { screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { happen, launchApp, press } from "@/test/open-app";
import { openMap } from "@/test/open-map";
import { createTestPhone } from "@/test/test-phone";

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener");
});

/** As on a phone, the latest listener gets the press. */
const pressBack = () => happen(() => BackHandler.addEventListener.mock.lastCall[1]());

test("Android's back button returns to the onboarding page before", async () => {
  await launchApp(createTestPhone());
  await press("I understand");

  await pressBack();

  expect(screen.getByText("Please walk safely")).toBeOnTheScreen();
});

test("Android's back button ends measuring and stays on the map", async () => {
  await openMap(createTestPhone());
  await press("Measure");

  await pressBack();

  expect(screen.getByRole("button", { name: "Measure" })).toBeOnTheScreen();
});
