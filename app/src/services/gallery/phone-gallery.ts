import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import type { Gallery } from ".";
import { expoPermission } from "../permissions/expo-permission";

const ADD_ONLY = true;

export const photosPermission = expoPermission(
  () => getPermissionsAsync(ADD_ONLY),
  () => requestPermissionsAsync(ADD_ONLY),
);

export const phoneGallery: Gallery = {
  async add(fileUri) {
    // Naming an album would need the right to read the library.
    await Asset.create(fileUri);
  },
};
