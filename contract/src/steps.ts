import { z } from "zod";
import { cityDateSchema } from "./calendar.ts";

export const STEP_SOURCES = ["health", "motion"] as const;
export type StepSource = (typeof STEP_SOURCES)[number];

export const dayStepsSchema = z.object({ date: cityDateSchema, steps: z.int().nonnegative() });
export type DaySteps = z.infer<typeof dayStepsSchema>;

export const stepUploadSchema = z.object({
  deviceId: z.guid(),
  steps: z.int().nonnegative(),
  source: z.enum(STEP_SOURCES),
});
export type StepUpload = z.infer<typeof stepUploadSchema>;
