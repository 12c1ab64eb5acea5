import { dayStepsSchema, type CityDate, type StepUpload } from "@machiayumi/contract";
import type { Api } from "./client";

/** Resolves to the count that the server now holds for the day, which may be larger than the one sent. */
export function putSteps(api: Api, date: CityDate, upload: StepUpload) {
  return api({ method: "PUT", url: `/steps/${date}`, data: upload, reply: dayStepsSchema });
}
