import { deviceRecordSchema, savedProfileSchema, type DeviceRecord, type ProfileUpload } from "@machiayumi/contract";
import { z } from "zod";
import { isRefusal } from "@/utils/errors";
import type { Api } from "./client";

export function putProfile(api: Api, profile: ProfileUpload) {
  return api({ method: "PUT", url: "/device", data: profile, reply: savedProfileSchema });
}

/** Null when the server does not know this walker. */
export async function getDeviceRecord(api: Api): Promise<DeviceRecord | null> {
  try {
    return await api({ method: "GET", url: "/device", reply: deviceRecordSchema });
  } catch (error) {
    if (isRefusal(error, "unknown_walker")) return null;
    throw error;
  }
}

export async function deleteDevice(api: Api, deviceId: string): Promise<void> {
  await api({ method: "DELETE", url: `/device/${deviceId}`, reply: z.null() });
}
