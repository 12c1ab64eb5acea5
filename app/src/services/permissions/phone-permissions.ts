import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as MediaLibrary from "expo-media-library";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { healthConnectPermission } from "../steps/health-connect";
import { healthKitPermission } from "../steps/health-kit";
import { motionPermission } from "../steps/phone-motion";
import type { Permissions } from ".";
import { expoPermission } from "./expo-permission";

export const phonePermissions: Permissions = {
  health: Platform.OS === "ios" ? healthKitPermission : healthConnectPermission,
  motion: motionPermission,
  notifications: expoPermission(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync),
  location: expoPermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  backgroundLocation: expoPermission(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  ),
  camera: expoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  photos: expoPermission(
    () => MediaLibrary.getPermissionsAsync(true),
    () => MediaLibrary.requestPermissionsAsync(true),
  ),
};
