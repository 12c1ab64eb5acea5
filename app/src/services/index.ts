import type { AxiosInstance } from "axios";
import type { Signal } from "@/utils/signal";
import type { BackgroundCheck } from "./background-check";
import type { Camera } from "./camera";
import type { Clock } from "./clock";
import type { Composer } from "./composer";
import type { Database } from "./database";
import type { Gallery } from "./gallery";
import type { Haptics } from "./haptics";
import type { Heading } from "./heading";
import type { LocationService } from "./location";
import type { MapProvider } from "./map";
import type { Permissions } from "./permissions";
import type { PictureFiles } from "./pictures";
import type { PushService } from "./push";
import type { SecureStore } from "./secure-store";
import type { HealthSteps, MotionSteps } from "./steps";
import type { System } from "./system";
import type { Tracker } from "./tracker";

/** All that the app needs from the phone. An entry point builds these and hands them to `<App>`. */
export interface Services {
  backgroundCheck: BackgroundCheck;
  camera: Camera;
  clock: Clock;
  composer: Composer;
  db: Database;
  foreground: Signal<boolean>;
  gallery: Gallery;
  haptics: Haptics;
  heading: Heading;
  health: HealthSteps;
  http: AxiosInstance;
  location: LocationService;
  map: MapProvider;
  motion: MotionSteps;
  online: Signal<boolean>;
  permissions: Permissions;
  pictures: PictureFiles;
  push: PushService;
  secureStore: SecureStore;
  system: System;
  tracker: Tracker;
}
