import { Linking } from "react-native";
import { recordInBackground } from "@/domain/footprints/recording";
import type { Services } from "@/services";
import { openPhoneSqlite } from "@/services/database/phone-sqlite";
import { createDatabase } from "@/storage/database";
import { previewComposer, streetCamera } from "./camera";
import { previewMap } from "./map";
import { http } from "./network";
import { phone } from "./phone";

/** The fake phone, with real SQLite and the real server. */
export const services: Services = {
  ...phone,
  camera: streetCamera,
  composer: previewComposer,
  db: createDatabase(openPhoneSqlite),
  http,
  map: previewMap,
  pictures: { ...phone.pictures, uriOf: (url) => url },
  system: { ...phone.system, openUrl: (url) => Linking.openURL(url) },
};

recordInBackground(services);
