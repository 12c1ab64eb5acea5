import { aCampaign } from "@/test/examples";
import { TODAY } from "@/test/test-phone";
import { arrangeCampaigns } from "../arrange-campaigns";

const stamped = (campaignId) => ({
  campaignId,
  checkins: [{ spotId: "s1", at: "2027-03-01T00:00:00Z" }],
  entered: false,
});
const entered = (campaignId) => ({ campaignId, checkins: [], entered: true });

function idsIn(section, campaigns, progress = []) {
  const arranged = arrangeCampaigns(campaigns.map(aCampaign), { progress, installedOn: "2027-03-03" }, TODAY);
  return arranged[section].map(({ id }) => id);
}

describe("the list of campaigns", () => {
  it("leads with a started card, then what ends soonest, then what is already entered", () => {
    const campaigns = [
      { id: "entered", endsAt: TODAY },
      { id: "later", endsAt: "2027-03-25" },
      { id: "sooner", endsAt: "2027-03-15" },
      { id: "started", endsAt: "2027-03-31" },
    ];

    const ids = idsIn("running", campaigns, [entered("entered"), stamped("started")]);

    expect(ids).toEqual(["started", "sooner", "later", "entered"]);
  });

  it("holds one that starts tomorrow as upcoming", () => {
    expect(idsIn("upcoming", [{ id: "next", startsAt: "2027-03-11" }, { startsAt: TODAY }])).toEqual(["next"]);
  });

  it("keeps an ended rally only if the walker has a stamp in it", () => {
    const rallies = ["joined", "ignored"].map((id) => ({ id, endsAt: "2027-03-09", requiredCheckins: ["s1"] }));

    expect(idsIn("ended", rallies, [stamped("joined")])).toEqual(["joined"]);
  });

  it("keeps an ended step challenge only if the walker had the app during it", () => {
    const challenges = [
      { id: "before", endsAt: "2027-03-02" },
      { id: "during", endsAt: "2027-03-03" },
    ];

    expect(idsIn("ended", challenges)).toEqual(["during"]);
  });
});
