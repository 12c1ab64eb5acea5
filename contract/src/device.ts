import { z } from "zod";
import { campaignProgressSchema } from "./campaigns.ts";
import { nicknameSchema } from "./nickname.ts";
import { dayStepsSchema } from "./steps.ts";
import { LANGUAGES } from "./text.ts";

const profileSchema = z.object({
  nickname: nicknameSchema,
  rankingOptOut: z.boolean(),
  language: z.enum(LANGUAGES),
});
export type Profile = z.infer<typeof profileSchema>;

export const pushAddressSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
  platform: z.enum(["ios", "android"]),
});
export type PushAddress = z.infer<typeof pushAddressSchema>;

/** Leaving `push` out keeps the stored token, and null removes it. */
export const profileUploadSchema = profileSchema.extend({ push: pushAddressSchema.nullish() });
export type ProfileUpload = z.infer<typeof profileUploadSchema>;

/** The nickname differs from the one sent when staff have reset it. */
export const savedProfileSchema = profileSchema.extend({ serverPushes: z.boolean() });
export type SavedProfile = z.infer<typeof savedProfileSchema>;

export const deviceRecordSchema = savedProfileSchema.extend({
  days: z.array(dayStepsSchema),
  campaigns: z.array(campaignProgressSchema),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;
