import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { phoneGallery, photosPermission } from "../phone-gallery";

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

test("a photo is added to the library, in no album", async () => {
  Asset.create.mockResolvedValue({ id: "1" });
  await phoneGallery.add("file:///photo.jpg");
  expect(Asset.create.mock.calls).toEqual([["file:///photo.jpg"]]);
});

test("the library's refusal is passed on", async () => {
  Asset.create.mockRejectedValue(new Error("No space left"));
  await expect(phoneGallery.add("file:///photo.jpg")).rejects.toThrow("No space left");
});

test.each([
  ["check", getPermissionsAsync],
  ["request", requestPermissionsAsync],
])("a permission %s is for adding photos only", async (step, libraryCall) => {
  getPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  libraryCall.mockImplementation(async (writeOnly) => ({ status: writeOnly ? "granted" : "denied" }));
  expect(await photosPermission[step]()).toBe("granted");
});
