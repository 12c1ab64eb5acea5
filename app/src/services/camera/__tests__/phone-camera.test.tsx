import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef, useImperativeHandle } from "react";
import { phoneCamera } from "../phone-camera";

jest.mock("expo-camera", () => ({ CameraView: jest.fn() }));

const STILL = { uri: "file:///cache/Camera/still.jpg", width: 3000, height: 4000 };

function NativeCamera({ ref }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ ...STILL, format: "jpg" }) }));
  return null;
}

/** Gives the props that reached the library's view. */
async function mountCamera(props = {}) {
  CameraView.mockImplementation(NativeCamera);
  await render(<phoneCamera.View {...props} />);
  return CameraView.mock.lastCall[0];
}

test("the back camera is used, with the torch as asked", async () => {
  expect(await mountCamera({ torch: true })).toMatchObject({ facing: "back", enableTorch: true });
});

test("a still comes with its file and size", async () => {
  const ref = createRef();
  await mountCamera({ ref });
  expect(await ref.current.takeStill()).toEqual(STILL);
});

test("the text of a QR code is passed on", async () => {
  const onCode = jest.fn();
  (await mountCamera({ onCode })).onBarcodeScanned({ type: "qr", data: "app:spot:s1" });
  expect(onCode).toHaveBeenCalledWith("app:spot:s1");
});

test("no codes are looked for unless somebody listens", async () => {
  expect((await mountCamera()).onBarcodeScanned).toBeUndefined();
});

test("a camera that has started says so", async () => {
  const onReady = jest.fn();
  (await mountCamera({ onReady })).onCameraReady();
  expect(onReady).toHaveBeenCalled();
});

test("a camera that cannot start says so", async () => {
  const onError = jest.fn();
  (await mountCamera({ onError })).onMountError({ message: "In use" });
  expect(onError).toHaveBeenCalled();
});
