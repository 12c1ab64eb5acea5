import { HOUR_MS, offsetPosition } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker, newPhone } from "../../test/walkers.ts";
import { addRally, checkInAt, PLACES, sendEntry } from "./rally.ts";

const backend = setUpBackend();
const NOON_STAMP = { spotId: "s1", at: "2027-03-10T03:00:00.000Z" };
const storedCheckins = () => backend.database.selectFrom("checkins").selectAll().execute();

describe("POST /campaigns/{id}/checkins", () => {
  it("makes a walker of an unknown device and replies with the progress", async () => {
    await addRally(backend);

    const reply = await checkInAt(newPhone(backend), "s1");

    expect(reply.json()).toEqual({ campaignId: "c1", checkins: [NOON_STAMP], entered: false });
  });

  it("stores no position", async () => {
    await addRally(backend);
    const { walkerId, ...phone } = await addWalker(backend);

    await checkInAt(phone, "s1");

    const checkedInAt = new Date(NOON_STAMP.at);
    expect(await storedCheckins()).toEqual([{ walkerId, campaignId: "c1", spotId: "s1", checkedInAt }]);
  });

  it("counts racing check-ins at one spot as one stamp of two", async () => {
    await addRally(backend);
    const phone = await addWalker(backend);

    const replies = await Promise.all(Array.from({ length: 10 }, () => checkInAt(phone, "s1")));

    expect(replies.map((reply) => reply.json().checkins)).toEqual(Array(10).fill([NOON_STAMP]));
    expect(refusalOf(await sendEntry(phone))).toBe("422 conditions_not_met");
  });

  it("keeps the time of the first check-in", async () => {
    await addRally(backend);
    const phone = newPhone(backend);
    await checkInAt(phone, "s1");
    backend.clock.advance(HOUR_MS);

    expect((await checkInAt(phone, "s1")).json().checkins).toEqual([NOON_STAMP]);
  });

  it("keeps each walker's stamps apart", async () => {
    await addRally(backend);
    await checkInAt(newPhone(backend), "s2");

    expect((await checkInAt(newPhone(backend), "s1")).json().checkins).toEqual([NOON_STAMP]);
  });

  it.each([
    ["422 too_far", offsetPosition(PLACES.s1, { northM: 101 })],
    ["422 position_too_rough", { accuracyM: 101 }],
    ["422 spot_not_in_campaign", { spotId: "s2", ...PLACES.s2 }],
    ["422 spot_not_in_campaign", { spotId: "nowhere" }],
    ["400 invalid_request", { lat: undefined }],
    ["400 invalid_request", { accuracyM: -1 }],
  ])("answers %s to %j", async (refusal, changes) => {
    await addRally(backend, { requiredCheckins: ["s1"] });

    expect(refusalOf(await checkInAt(newPhone(backend), "s1", changes))).toBe(refusal);
  });

  it.each([
    ["2027-02-28T23:59", "campaign_not_started"],
    ["2027-03-01T00:00", undefined],
    ["2027-03-31T23:59", undefined],
    ["2027-04-01T00:00", "campaign_ended"],
  ])("at %s, city time, has the refusal %s", async (time, code) => {
    await addRally(backend);
    backend.clock.set(time);

    expect((await checkInAt(newPhone(backend), "s1")).json().code).toBe(code);
  });

  it("does not know a campaign that is only a draft", async () => {
    await addRally(backend, {}, "draft");

    expect(refusalOf(await checkInAt(newPhone(backend), "s1"))).toBe("404 unknown_campaign");
  });

  it("confirms a stamp to a retry that arrives after the end", async () => {
    await addRally(backend);
    const phone = newPhone(backend);
    await checkInAt(phone, "s1");
    backend.clock.set("2027-04-01T00:00");

    expect((await checkInAt(phone, "s1")).json().checkins).toEqual([NOON_STAMP]);
  });

  it("stamps afresh once staff have moved the campaign past the old stamp", async () => {
    await addRally(backend);
    const phone = newPhone(backend);
    await checkInAt(phone, "s1");
    await addRally(backend, { startsAt: "2027-03-20" });
    backend.clock.set("2027-03-20T09:00");

    expect((await checkInAt(phone, "s1")).json().checkins).toEqual([{ spotId: "s1", at: "2027-03-20T00:00:00.000Z" }]);
  });
});

describe("a walker's stamps", () => {
  it("come back through GET /device", async () => {
    await addRally(backend);
    const phone = newPhone(backend);
    await checkInAt(phone, "s1");

    const { campaigns } = (await phone.get("/device")).json();

    expect(campaigns).toEqual([{ campaignId: "c1", checkins: [NOON_STAMP], entered: false }]);
  });

  it("are gone after a deletion, even one that races a check-in", async () => {
    await addRally(backend);
    const phone = newPhone(backend);
    await checkInAt(phone, "s1");

    await Promise.all([phone.delete(`/device/${phone.deviceId}`), checkInAt(phone, "s2")]);

    expect(await storedCheckins()).toEqual([]);
  });
});
