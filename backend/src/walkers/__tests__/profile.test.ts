import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker, newPhone } from "../../test/walkers.ts";

const backend = setUpBackend();
const profile = { nickname: "みなと", rankingOptOut: true, language: "en" };
const push = { token: "token-1", platform: "ios" };
const pushAddresses = () => backend.database.selectFrom("pushAddresses").selectAll().execute();

describe("PUT /device", () => {
  it("makes a walker of an unknown device", async () => {
    const phone = newPhone(backend);

    await phone.put("/device", profile);

    expect((await phone.get("/device")).json()).toEqual({ ...profile, serverPushes: false, days: [], campaigns: [] });
  });

  it("replies with the nickname as it was normalised", async () => {
    const reply = await newPhone(backend).put("/device", { ...profile, nickname: " ﾐﾅﾄ　１ " });

    expect(reply.json().nickname).toBe("ミナト 1");
  });

  it.each([
    ["\u200b", "nickname_empty"],
    ["あ".repeat(13), "nickname_too_long"],
    ["a\u0000b", "nickname_bad_character"],
    ["a\ud800", "nickname_bad_character"],
  ])("refuses the nickname %j as %s", async (nickname, message) => {
    const reply = await newPhone(backend).put("/device", { ...profile, nickname });

    expect(reply.json()).toMatchObject({ status: 400, errors: [{ path: "nickname", message }] });
  });
});

describe("a push token", () => {
  it("stays when a later profile leaves it out", async () => {
    const phone = newPhone(backend);
    await phone.put("/device", { ...profile, push });

    await phone.put("/device", profile);

    expect(await pushAddresses()).toEqual([{ ...push, walkerId: phone.walkerId }]);
  });

  it("is removed by null", async () => {
    const phone = await addWalker(backend, { push });

    await phone.put("/device", { ...profile, push: null });

    expect(await pushAddresses()).toEqual([]);
  });

  it("is replaced by the walker's next one", async () => {
    const phone = await addWalker(backend, { push });

    await phone.put("/device", { ...profile, push: { ...push, token: "token-2" } });

    expect(await pushAddresses()).toMatchObject([{ token: "token-2" }]);
  });

  it("belongs to the last walker who sent it", async () => {
    await addWalker(backend, { push });
    const reinstalled = newPhone(backend);

    await reinstalled.put("/device", { ...profile, push });

    expect(await pushAddresses()).toMatchObject([{ walkerId: reinstalled.walkerId }]);
  });

  it.each([
    { gateway: "https://push.example", push, serverPushes: true },
    { gateway: "https://push.example", push: null, serverPushes: false },
    { gateway: undefined, push, serverPushes: false },
  ])("of $push with the gateway $gateway makes serverPushes $serverPushes", async ({ gateway, push, serverPushes }) => {
    backend.settings.pushGatewayUrl = gateway;

    expect((await newPhone(backend).put("/device", { ...profile, push })).json()).toMatchObject({ serverPushes });
  });
});

describe("GET /device", () => {
  it("lists only the caller's days, oldest first", async () => {
    await addWalker(backend, { days: { "2027-03-05": 1 } });
    const phone = await addWalker(backend, { days: { "2027-03-09": 8000, "2027-03-01": 500 } });

    expect((await phone.get("/device")).json().days).toEqual([
      { date: "2027-03-01", steps: 500 },
      { date: "2027-03-09", steps: 8000 },
    ]);
  });

  it("does not know a device that has only read", async () => {
    const phone = newPhone(backend);
    await phone.get("/content");
    await phone.get("/ranking?period=day");

    expect(refusalOf(await phone.get("/device"))).toBe("404 unknown_walker");
  });

  it("knows a device id in either case", async () => {
    const { deviceId } = await addWalker(backend);

    expect((await newPhone(backend, deviceId.toUpperCase()).get("/device")).statusCode).toBe(200);
  });

  it("does not take the stored id as the walker's bearer", async () => {
    const { walkerId } = await addWalker(backend);

    expect(refusalOf(await newPhone(backend, walkerId).get("/device"))).toBe("404 unknown_walker");
  });
});
