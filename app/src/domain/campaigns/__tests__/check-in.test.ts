import { offsetPosition } from "@machiayumi/contract";
import { syncContent } from "@/domain/content/sync-content";
import { openSession } from "@/domain/session/open-session";
import { syncWalker } from "@/domain/sync/sync";
import { listProgress } from "@/storage/campaigns";
import { aCampaign } from "@/test/examples";
import { refusal } from "@/test/fake-server/transport";
import { BRIDGE, LIGHTHOUSE, losePostReplies, phoneInRally, postsFrom } from "@/test/rally";
import { emptyDatabase, onboard, letWorkFinish } from "@/test/test-phone";
import { BAD_ANSWERS, onlyFor } from "@/test/troubles";
import { UnreachableError } from "@/utils/errors";
import { checkIn } from "../check-in";
import { refreshProgress } from "../progress";

const checkInOn = async (phone) => checkIn(await onboard(phone), "c1");

async function cachedStamps({ db }) {
  return (await listProgress(db)).flatMap(({ checkins }) => checkins.map(({ spotId }) => spotId));
}

describe("a check-in", () => {
  it("stamps the nearest of the campaign's spots", async () => {
    const phone = phoneInRally();
    phone.location.moveTo(offsetPosition(LIGHTHOUSE, { northM: 90 }));

    expect(await checkInOn(phone)).toMatchObject({ kind: "stamp", spot: LIGHTHOUSE, isNew: true });
  });

  it("at a stamped spot does not pass on to an open one next door", async () => {
    const phone = phoneInRally();
    phone.server.publish("spots", { ...LIGHTHOUSE, ...offsetPosition(BRIDGE, { eastM: 60 }) });
    await checkInOn(phone);

    expect(await checkInOn(phone)).toMatchObject({ kind: "stamp", spot: BRIDGE, isNew: false });
  });

  it("from too far away does not send the position", async () => {
    const phone = phoneInRally();
    phone.location.moveTo(offsetPosition(BRIDGE, { northM: 420 }));

    await checkInOn(phone);

    expect(postsFrom(phone)).toEqual([]);
  });

  it.each([
    ["campaign_not_started", { startsAt: "2027-03-11" }],
    ["campaign_ended", { endsAt: "2027-03-09" }],
    ["needs_no_stamps", { requiredCheckins: [] }],
    ["unknown_campaign", { id: "another" }],
  ])("gives %s without asking for the position", async (kind, fields) => {
    const phone = phoneInRally(fields);

    expect(await checkInOn(phone)).toMatchObject({ kind });
    expect(phone.permissions.prompted).not.toContain("location");
  });

  it.each([
    ["location_denied", (phone) => phone.permissions.location.set("denied")],
    ["location_off", (phone) => phone.location.precisionSetting.set("off")],
    ["location_approximate", (phone) => phone.location.precisionSetting.set("approximate")],
  ])("gives %s when the phone is set that way", async (kind, setUp) => {
    const phone = phoneInRally();
    setUp(phone);

    expect(await checkInOn(phone)).toEqual({ kind });
  });

  it("succeeds in a campaign that was extended since the last sync", async () => {
    const phone = phoneInRally({ endsAt: "2027-03-09" });
    await syncContent(await onboard(phone));
    phone.server.publish("campaigns", aCampaign({ requiredCheckins: ["s1"] }));

    expect(await checkInOn(phone)).toMatchObject({ kind: "stamp" });
  });

  it("takes the server's word over the phone's", async () => {
    const phone = phoneInRally();
    phone.server.interfere(({ line }, answer) => (line.startsWith("POST") ? refusal("campaign_ended") : answer()));

    expect(await checkInOn(phone)).toMatchObject({ kind: "campaign_ended" });
  });

  it.each(BAD_ANSWERS)("presses the stamp on a retry after %s", async (_name, badAnswer) => {
    const phone = phoneInRally();
    phone.server.interfere(onlyFor("POST", badAnswer));
    await expect(checkInOn(phone)).rejects.toThrow(UnreachableError);
    phone.server.interfere(null);

    expect(await checkInOn(phone)).toMatchObject({ kind: "stamp", isNew: true });
  });
});

describe("the cached stamps", () => {
  it("gain one whose reply was lost, without another visit", async () => {
    const phone = phoneInRally();
    phone.server.interfere(losePostReplies);
    await expect(checkInOn(phone)).rejects.toThrow(UnreachableError);

    await refreshProgress(await onboard(phone));

    expect(await cachedStamps(phone)).toEqual(["s1"]);
  });

  it("survive a slow refresh that began before the check-in", async () => {
    const phone = phoneInRally();
    const session = await onboard(phone);
    const late = (reply) => letWorkFinish().then(() => reply);
    phone.server.interfere(({ line }, answer) => (line === "GET /device" ? late(answer()) : answer()));

    await Promise.all([refreshProgress(session), checkIn(session, "c1")]);

    expect(await cachedStamps(phone)).toEqual(["s1"]);
  });

  it("come back after a reinstall", async () => {
    const phone = phoneInRally();
    await checkInOn(phone);
    const reinstalled = await openSession({ ...phone, db: emptyDatabase() });

    await syncWalker(reinstalled);

    expect(await cachedStamps(reinstalled)).toEqual(["s1"]);
  });
});
