import { findContent } from "@/storage/content";
import { losePostReplies, phoneInRally } from "@/test/rally";
import { onboard } from "@/test/test-phone";
import { enterCampaign } from "../enter";

const ENTRY = { campaignId: "c1", fields: { name: "花子" } };

describe("an entry", () => {
  it("follows the steps that were still waiting on the phone", async () => {
    const phone = phoneInRally({ requiredCheckins: [], requiredSteps: 5000 });
    const session = await onboard(phone);
    phone.walk(5000);

    await enterCampaign(session, ENTRY);

    expect(phone.server.entries).toEqual([ENTRY.fields]);
  });

  it("succeeds once when it is retried after a lost reply", async () => {
    const phone = phoneInRally({ requiredCheckins: [] });
    const session = await onboard(phone);
    phone.server.interfere(losePostReplies);
    expect(await enterCampaign(session, ENTRY)).toBe("offline");
    phone.server.interfere(null);

    expect(await enterCampaign(session, ENTRY)).toBeNull();
    expect(phone.server.entries).toHaveLength(1);
  });

  it("that is refused brings the phone's copy of the campaign up to date", async () => {
    const session = await onboard(phoneInRally({ requiredSteps: 9000 }));

    expect(await enterCampaign(session, ENTRY)).toBe("conditions_not_met");
    expect(await findContent(session.db, "campaigns", "c1")).toMatchObject({ requiredSteps: 9000 });
  });
});
