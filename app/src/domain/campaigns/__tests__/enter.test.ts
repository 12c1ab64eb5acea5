import { SECOND_MS } from "@machiayumi/contract";
import { syncWalker } from "@/domain/sync/sync";
import { findContent } from "@/storage/content";
import { phoneInRally } from "@/test/rally";
import { onboard, letWorkFinish } from "@/test/test-phone";
import { BAD_ANSWERS, onlyFor } from "@/test/troubles";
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

  it.each(BAD_ANSWERS)("succeeds once when it is retried after %s", async (_name, badAnswer) => {
    const phone = phoneInRally({ requiredCheckins: [] });
    const session = await onboard(phone);
    phone.server.interfere(onlyFor("POST", badAnswer));
    expect(await enterCampaign(session, ENTRY)).toBe("offline");
    phone.server.interfere(null);

    expect(await enterCampaign(session, ENTRY)).toBeNull();
    expect(phone.server.entries).toHaveLength(1);
  });

  it("that gets no answer is given up after ten seconds", async () => {
    const phone = phoneInRally({ requiredCheckins: [] });
    phone.server.interfere(onlyFor("POST", () => new Promise(() => undefined)));
    const sending = enterCampaign(await onboard(phone), ENTRY);
    await letWorkFinish();

    phone.clock.advance(10 * SECOND_MS);

    expect(await sending).toBe("offline");
  });

  it("that is refused for steps which the server has lost succeeds at the next try", async () => {
    const phone = phoneInRally({ requiredCheckins: [], requiredSteps: 5000 });
    const session = await onboard(phone);
    phone.walk(5000);
    await syncWalker(session);
    phone.server.enrol(session.deviceId, { days: {} });
    await enterCampaign(session, ENTRY);

    expect(await enterCampaign(session, ENTRY)).toBeNull();
  });

  it("that is refused brings the phone's copy of the campaign up to date", async () => {
    const session = await onboard(phoneInRally({ requiredSteps: 9000 }));

    expect(await enterCampaign(session, ENTRY)).toBe("conditions_not_met");
    expect(await findContent(session.db, "campaigns", "c1")).toMatchObject({ requiredSteps: 9000 });
  });
});
