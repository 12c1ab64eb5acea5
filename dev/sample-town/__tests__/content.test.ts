import { readdirSync } from "node:fs";
import { contentSchemas, startOfCityDay } from "@machiayumi/contract";
import { describe, expect, it, vi } from "vitest";
import { sampleArAssets } from "../ar-assets.ts";
import { sampleCampaigns } from "../campaigns.ts";
import { sampleMilestones } from "../milestones.ts";
import { sampleNotices } from "../notices.ts";
import { sampleSpots } from "../spots.ts";

const town = { today: "2027-02-01", picture: (name) => `/images/${name}.webp` };
const idsOf = (items) => items.map(({ id }) => id);

describe("the sample town", () => {
  it.each([
    ["milestones", sampleMilestones],
    ["arAssets", sampleArAssets],
    ["campaigns", sampleCampaigns],
    ["notices", sampleNotices],
  ])("has %s that the contract accepts unchanged", (kind, sample) => {
    const items = sample(town);

    expect(items.map((item) => contentSchemas[kind].parse(item))).toEqual(items);
  });

  it("names exactly the pictures that exist", () => {
    const picture = vi.fn(town.picture);
    for (const sample of [sampleSpots, sampleMilestones, sampleArAssets, sampleCampaigns]) sample({ ...town, picture });

    const named = picture.mock.calls.map(([name]) => `${name}.svg`);
    expect(new Set(named)).toEqual(new Set(readdirSync(new URL("../pictures", import.meta.url))));
  });

  it("has one piece of artwork at each AR spot", () => {
    const arSpots = sampleSpots(town).filter(({ category }) => category === "arSpot");
    const spotsWithArtwork = sampleArAssets(town).map(({ spotId }) => spotId);

    expect(spotsWithArtwork).toEqual(idsOf(arSpots));
  });

  it("asks for stamps only at spots that exist", () => {
    const stamps = sampleCampaigns(town).flatMap(({ requiredCheckins }) => requiredCheckins);

    expect(idsOf(sampleSpots(town))).toEqual(expect.arrayContaining(stamps));
  });

  it("has two campaigns running today", () => {
    const running = sampleCampaigns(town).filter(
      ({ startsAt, endsAt }) => startsAt <= town.today && town.today <= endsAt,
    );

    expect(idsOf(running)).toEqual(["c1", "c2"]);
  });

  it("has published every notice before today begins", () => {
    const instants = sampleNotices(town).map(({ publishedAt }) => Date.parse(publishedAt));

    expect(Math.max(...instants)).toBeLessThan(startOfCityDay(town.today));
  });
});
