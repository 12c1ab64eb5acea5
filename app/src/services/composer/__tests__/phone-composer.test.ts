import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { phoneComposer } from "../phone-composer";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };
const exists = ({ uri }) => new File(uri).exists;

function stillFrom(os, size) {
  jest.replaceProperty(Platform, "OS", os);
  const file = new File(Paths.cache, "still.jpg");
  file.create({ overwrite: true });
  return { uri: file.uri, ...size };
}

function mockManipulator() {
  const image = { saveAsync: jest.fn(async () => ({ uri: "file:///cache/turned.jpg" })), release: jest.fn() };
  const context = { rotate: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  { os: "android", rollDeg: 50 },
  { os: "ios", rollDeg: 90 },
  { os: "ios", rollDeg: 180 },
])("a portrait still from $os at $rollDeg° is used as it is", async ({ os, rollDeg }) => {
  const still = stillFrom(os, PORTRAIT);
  expect((await phoneComposer.alignWithScreen(still, rollDeg)).uri).toBe(still.uri);
});

test.each([
  { size: LANDSCAPE, rollDeg: 85, turnDeg: -90 },
  { size: LANDSCAPE, rollDeg: -44, turnDeg: 90 },
  { size: PORTRAIT, rollDeg: -175, turnDeg: 180 },
])("a still that Android stood upright at $rollDeg° is turned by $turnDeg°", async ({ size, rollDeg, turnDeg }) => {
  const { context } = mockManipulator();
  const { uri } = await phoneComposer.alignWithScreen(stillFrom("android", size), rollDeg);
  expect(context.rotate).toHaveBeenCalledWith(turnDeg);
  expect(uri).toBe("file:///cache/turned.jpg");
});

test("turning a still leaves neither the original nor its bitmaps behind", async () => {
  const { context, image } = mockManipulator();
  const still = stillFrom("android", LANDSCAPE);
  await phoneComposer.alignWithScreen(still, 90);
  expect(exists(still)).toBe(false);
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test("a still that cannot be turned is removed all the same", async () => {
  mockManipulator().image.saveAsync.mockRejectedValue(new Error("No space left"));
  const still = stillFrom("android", LANDSCAPE);
  await expect(phoneComposer.alignWithScreen(still, 90)).rejects.toThrow("No space left");
  expect(exists(still)).toBe(false);
});

test("removing a still twice does no harm", async () => {
  const file = await phoneComposer.alignWithScreen(stillFrom("ios", PORTRAIT), 0);
  file.remove();
  file.remove();
  expect(exists(file)).toBe(false);
});

test("a photo taken with the phone on its side is turned so that the sky is at the top", async () => {
  const { context } = mockManipulator();
  captureRef.mockResolvedValue("/tmp/photo.jpg");
  await phoneComposer.capture({ current: {} }, 80);
  expect(context.rotate).toHaveBeenCalledWith(90);
});

describe.each(["/tmp/photo.jpg", "file:///tmp/photo.jpg"])("a view captured to %s", (captured) => {
  beforeEach(() => captureRef.mockResolvedValue(captured));

  test("has a file address", async () => {
    expect((await phoneComposer.capture({ current: {} }, -20)).uri).toBe("file:///tmp/photo.jpg");
  });

  test("is released by the name that it was given", async () => {
    (await phoneComposer.capture({ current: {} }, -20)).remove();
    expect(releaseCapture).toHaveBeenCalledWith(captured);
  });
});
