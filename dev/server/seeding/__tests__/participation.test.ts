import { findEntryFacts } from "@machiayumi/backend/campaigns/queries";
import { getParticipation } from "@machiayumi/backend/participation/figures";
import { setUpBackend } from "@machiayumi/backend/test/backend";
import { TODAY } from "@machiayumi/backend/test/clock";
import { addContent } from "@machiayumi/backend/test/content";
import { campaignConditions, readEntryFields, startOfCityDay } from "@machiayumi/contract";
import { beforeEach, describe, expect, it } from "vitest";
import { sampleCampaigns } from "../../../sample-town/campaigns.ts";
import { sampleParticipants } from "../../../sample-town/participation.ts";
import { seedParticipation } from "../participation.ts";
import { addSampleWalkers } from "../walkers.ts";

const CAMPAIGNS = sampleCampaigns({ today: TODAY, picture: () => "/images/example.jpg" });

describe("once seeded, and seeded again", () => {
  const backend = setUpBackend();

  beforeEach(async () => {
    await addSampleWalkers(backend.database, backend.clock.now());
    for (const campaign of CAMPAIGNS) await addContent(backend, "campaigns", campaign);
    await seedParticipation(backend.database, backend.clock.now());
    await seedParticipation(backend.database, backend.clock.now());
  });

  it("the ended campaign is ready for its draw, with a few matching contacts", async () => {
    const { stage, entryCount, matchingCount } = await getParticipation(backend.database, "c4", TODAY);

    expect(stage).toBe("awaitingDraw");
    expect(matchingCount).toSatisfy((count) => count >= 4 && count < entryCount / 8);
  });

  it("every entrant has met the conditions", async () => {
    const entrants = await backend.database.selectFrom("entries").select(["walkerId", "campaignId"]).execute();

    const facts = await Promise.all(entrants.map((entrant) => findEntryFacts(backend.database, entrant)));

    const hasQualified = ({ campaign, periodSteps, progress }) =>
      campaignConditions(campaign, { steps: periodSteps, checkins: progress.checkins }).areMet;
    expect(new Set(facts.map(hasQualified))).toEqual(new Set([true]));
  });
});

it.each(CAMPAIGNS)("the entries of $id are as the server would have stored them", (campaign) => {
  const answers = sampleParticipants(campaign, startOfCityDay(campaign.endsAt)).flatMap(
    ({ entry }) => entry?.fields ?? [],
  );

  expect(answers.map((typed) => readEntryFields(campaign.entryFormFields, typed).fields)).toEqual(answers);
});
