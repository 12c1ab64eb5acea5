import type { DeviceRecord, Profile, ProfileUpload } from "@machiayumi/contract";
import { sql } from "kysely";
import { callFunction, type Database } from "../database/database.ts";
import { writeInOneStatement } from "./enrolment.ts";

export interface StoredProfile extends Profile {
  hasPushAddress: boolean;
}

interface StoredRecord extends Pick<DeviceRecord, "days" | "campaigns"> {
  /** Null for an unknown walker. */
  profile: StoredProfile | null;
}

export function readDeviceRecord(database: Database, walkerId: string) {
  return callFunction(database, sql<StoredRecord>`device_record(${walkerId})`);
}

/** Returns the profile in force, whose nickname is not the one sent if staff have barred that. */
export function saveProfile(database: Database, walkerId: string, upload: ProfileUpload, now: number) {
  const call = sql<StoredProfile | null>`save_profile(${walkerId}, ${JSON.stringify(upload)})`;
  return writeInOneStatement(database, walkerId, now, (connection) => callFunction(connection, call));
}
