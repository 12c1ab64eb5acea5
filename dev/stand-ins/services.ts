import { Linking } from "react-native";
import type { Services } from "@/services";
import { openPhoneSqlite } from "@/services/database/phone-sqlite";
import { createDatabase } from "@/storage/database";
import { http } from "./network";
import { phone } from "./phone";

/** The fake phone, with real SQLite and the real server. */
export const services: Services = {
  ...phone,
  db: createDatabase(openPhoneSqlite),
  http,
  pictures: { ...phone.pictures, uriOf: (url) => url },
  system: { ...phone.system, openUrl: (url) => Linking.openURL(url) },
};
