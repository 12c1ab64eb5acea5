import { CHECKIN_ACCURACY_M, CHECKIN_RADIUS_M, ENTRY_GRACE_DAYS, type Problem } from "@machiayumi/contract";
import { problem } from "../http/problem.ts";

const DETAILS = {
  unknown_campaign: "No such campaign is published.",
  campaign_not_started: "The campaign has not started.",
  campaign_ended: "The campaign has ended.",
  spot_not_in_campaign: "The campaign has no stamp for that spot.",
  position_too_rough: `The position must be accurate to ${CHECKIN_ACCURACY_M} m.`,
  too_far: `The position must be within ${CHECKIN_RADIUS_M} m of the spot.`,
  entry_closed: `Entry closed ${ENTRY_GRACE_DAYS} days after the campaign's end.`,
  conditions_not_met: "The walker lacks steps or stamps that the campaign requires.",
  invalid_fields: "Some of the entry's fields are missing or malformed.",
};

export function campaignProblem(code: keyof typeof DETAILS, errors?: Problem["errors"]) {
  return problem(code, DETAILS[code], errors);
}
