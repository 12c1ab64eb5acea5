import type { AxiosInstance } from "axios";
import type { Signal } from "@/utils/signal";
import type { Camera } from "./camera";
import type { Clock } from "./clock";
import type { Database } from "./database";
import type { Haptics } from "./haptics";
import type { LocationService } from "./location";
import type { Permissions } from "./permissions";
import type { PictureFiles } from "./pictures";
import type { SecureStore } from "./secure-store";
import type { HealthSteps, MotionSteps } from "./steps";
import type { System } from "./system";

/** All that the app needs from the phone. An entry point builds these and hands them to `<App>`. */
export interface Services {
  camera: Camera;
  clock: Clock;
  db: Database;
  foreground: Signal<boolean>;
  haptics: Haptics;
  health: HealthSteps;
  http: AxiosInstance;
  location: LocationService;
  motion: MotionSteps;
  online: Signal<boolean>;
  permissions: Permissions;
  pictures: PictureFiles;
  secureStore: SecureStore;
  system: System;
}
