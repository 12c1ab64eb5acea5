import { DAY_MS } from "@machiayumi/contract";
import { openSession } from "@/domain/session/open-session";
import { syncEverything, syncWalker } from "@/domain/sync/sync";
import { readWalker } from "@/storage/walker";
import { ok, refusal } from "@/test/fake-server/transport";
import { createTestPhone, onboard, TODAY } from "@/test/test-phone";
import { changeProfile, currentProfile } from "../profile";

async function install() {
  const phone = createTestPhone();
  const session = await onboard(phone);
  const onServer = () => phone.server.walkers.get(session.deviceId);
  const changeDuring = (call, change) =>
    phone.server.interfere(async ({ line }, answer) => {
      if (!line.startsWith(call)) return answer();
      phone.server.interfere(null);
      await changeProfile(session, change);
      return answer();
    });
  return { phone, session, onServer, changeDuring };
}

/** What each call carried: a count of steps, or the opt-out. */
const sentBy = ({ server }) => server.requests.flatMap(({ body }) => body?.steps ?? body?.rankingOptOut ?? []);

test("nothing is sent before onboarding is finished", async () => {
  const phone = createTestPhone();
  await syncEverything(await openSession(phone));
  expect(phone.server.walkers.size).toBe(0);
});

describe("an opt-out", () => {
  test("holds back the steps until it has arrived", async () => {
    const { phone, session, onServer } = await install();
    await changeProfile(session, { rankingOptOut: true });
    phone.walk(1000);
    phone.server.interfere(({ line }, answer) => (line === "PUT /device" ? refusal("unavailable") : answer()));

    await syncEverything(session);

    expect(onServer()).toBeUndefined();
  });

  test("made while the last profile is on its way still goes before the steps", async () => {
    const { phone, session, changeDuring } = await install();
    phone.walk(1000);
    changeDuring("PUT /device", { rankingOptOut: true });

    await syncWalker(session);

    expect(sentBy(phone)).toEqual([false, true, 1000]);
  });

  test("made while days are being sent goes before the next of them", async () => {
    const { phone, session, changeDuring } = await install();
    phone.walk(1000, DAY_MS);
    phone.walk(1000);
    changeDuring("PUT /steps", { rankingOptOut: true });

    await syncWalker(session);

    expect(sentBy(phone)).toEqual([false, 1000, true, 1000]);
  });
});

describe("a profile that the server refuses", () => {
  test.each([
    ["its nickname", (body) => body?.nickname === "Hana", "Toshi"],
    ["its push token", (body) => body?.push, "Hana"],
  ])("for %s holds up neither the rest of it nor the steps", async (_name, isRefused, nickname) => {
    const { phone, session, onServer } = await install();
    await changeProfile(session, { nickname: "Toshi" });
    await syncWalker(session);
    await changeProfile(session, { nickname: "Hana", rankingOptOut: true, push: { token: "t", platform: "ios" } });
    phone.server.interfere(({ body }, answer) => (isRefused(body) ? refusal("invalid_request") : answer()));
    phone.walk(1000);

    await syncWalker(session);

    expect(onServer()).toMatchObject({ nickname, rankingOptOut: true, days: { [TODAY]: 1000 } });
  });
});

test("the phone takes the nickname that staff have put in place of the walker's", async () => {
  const { phone, session } = await install();
  await changeProfile(session, { nickname: "Rude" });
  phone.server.interfere((_request, answer) => ok({ ...answer().data, nickname: "Walker1234" }));

  await syncWalker(session);

  expect(currentProfile(await readWalker(phone.db)).nickname).toBe("Walker1234");
});
