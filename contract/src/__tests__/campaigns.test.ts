import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { campaignConditions, campaignPhase, checkinPlaceRefusal, stampOf } from "../campaigns.ts";
import { city } from "../city.ts";
import { offsetPosition } from "../geo.ts";

const march = { startsAt: "2027-03-01", endsAt: "2027-03-31", requiredCheckins: ["s1"] };
const spot = { id: "s1", ...city.centre };

describe("a campaign", () => {
  it.each([
    ["2027-02-28", "upcoming"],
    ["2027-03-01", "running"],
    ["2027-03-31", "running"],
    ["2027-04-01", "entryOnly"],
    ["2027-04-07", "entryOnly"],
    ["2027-04-08", "closed"],
  ])("for March is, on %s, %s", (date, phase) => {
    expect(campaignPhase(march, date)).toBe(phase);
  });

  it.each([
    ["2027-02-28T14:59:59.999Z", false],
    ["2027-02-28T15:00:00.000Z", true],
    ["2027-03-31T14:59:59.999Z", true],
    ["2027-03-31T15:00:00.000Z", false],
  ])("counts a check-in at %s by the city's day: %s", (at, counts) => {
    expect(stampOf(march, [{ spotId: "s1", at }], "s1") !== undefined).toBe(counts);
  });

  it("has its conditions met by enough steps and every required stamp, and by nothing less", async () => {
    const spotIds = fc.subarray(["s1", "s2", "s3"]);
    await fc.assert(
      fc.property(fc.nat(3), spotIds, fc.nat(3), spotIds, (requiredSteps, requiredCheckins, steps, visited) => {
        const checkins = [...visited, ...visited].map((spotId) => ({ spotId, at: "2027-03-10T00:00:00.000Z" }));

        const { areMet } = campaignConditions({ ...march, requiredSteps, requiredCheckins }, { steps, checkins });

        expect(areMet).toBe(steps >= requiredSteps && requiredCheckins.every((id) => visited.includes(id)));
      }),
    );
  });

  it.each([
    [99.9, null],
    [100.1, "too_far"],
  ])("answers a check-in from %d m, in any direction, with %s", async (metres, refusal) => {
    await fc.assert(
      fc.property(fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }), (angle) => {
        const position = offsetPosition(spot, { eastM: metres * Math.sin(angle), northM: metres * Math.cos(angle) });
        expect(checkinPlaceRefusal(march, spot, { ...position, accuracyM: 100 })).toBe(refusal);
      }),
    );
  });
});
