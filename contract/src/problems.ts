import { z } from "zod";

/** Every refusal that a walker's call can get, with its HTTP status. The codes never change. */
export const PROBLEM_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  wrong_device: 403,
  not_found: 404,
  unknown_walker: 404,
  unknown_campaign: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  too_many_steps: 422,
  future_date: 422,
  date_too_old: 422,
  campaign_not_started: 422,
  campaign_ended: 422,
  spot_not_in_campaign: 422,
  position_too_rough: 422,
  too_far: 422,
  entry_closed: 422,
  conditions_not_met: 422,
  invalid_fields: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** The body of an `application/problem+json` reply. `code` is any string, since a newer server may add codes. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
