import { Camera } from "expo-camera";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { photosPermission } from "../gallery/phone-gallery";
import { notificationsPermission } from "../push/phone-channel";
import { healthConnectPermission } from "../steps/health-connect";
import { healthKitPermission } from "../steps/health-kit";
import { motionPermission } from "../steps/phone-motion";
import type { Permissions } from ".";
import { expoPermission } from "./expo-permission";

export const phonePermissions: Permissions = {
  health: Platform.OS === "ios" ? healthKitPermission : healthConnectPermission,
  motion: motionPermission,
  notifications: notificationsPermission,
  location: expoPermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  backgroundLocation: expoPermission(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  ),
  camera: expoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  photos: photosPermission,
};
