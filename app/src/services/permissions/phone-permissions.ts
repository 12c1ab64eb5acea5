import { Camera } from "expo-camera";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { photosPermission } from "../gallery/phone-gallery";
import { notificationsPermission } from "../push/phone-channel";
import { healthConnectPermission } from "../steps/health-connect";
import { healthKitPermission } from "../steps/health-kit";
import { motionPermission } from "../steps/phone-motion";
import type { Permissions } from ".";
import { expiringPermission, expoPermission } from "./expo-permission";

export const phonePermissions: Permissions = {
  health: Platform.OS === "ios" ? healthKitPermission : healthConnectPermission,
  motion: motionPermission,
  notifications: notificationsPermission,
  location: expiringPermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  backgroundLocation: expoPermission(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  ),
  camera: expiringPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  photos: photosPermission,
};
