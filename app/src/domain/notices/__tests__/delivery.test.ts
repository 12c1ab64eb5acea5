import { createTestPhone, onboard, letWorkFinish } from "@/test/test-phone";
import { followNotices } from "../delivery";

const first = { token: "t1", platform: "android" };

async function registeredPhone() {
  const phone = createTestPhone();
  phone.push.address.set(first);
  const session = await onboard(phone);

  async function visit({ allowed = true, meanwhile = () => undefined } = {}) {
    const leave = followNotices(session, { allowed });
    await letWorkFinish();
    meanwhile();
    await letWorkFinish();
    leave();
  }
  await visit();
  return { phone, visit, addressOnServer: () => phone.server.walkers.get(session.deviceId).push };
}

test("the phone's token goes to the city", async () => {
  const { addressOnServer } = await registeredPhone();

  expect(addressOnServer()).toEqual(first);
});

test("an unchanged token causes no call", async () => {
  const { phone, visit } = await registeredPhone();
  phone.server.requests.length = 0;

  await visit();

  expect(phone.server.requests).toEqual([]);
});

test("a token that changes while the app is open replaces the old one", async () => {
  const { phone, visit, addressOnServer } = await registeredPhone();

  await visit({ meanwhile: () => phone.push.address.set({ ...first, token: "t2" }) });

  expect(addressOnServer().token).toBe("t2");
});

test("turning notifications off takes the token back", async () => {
  const { visit, addressOnServer } = await registeredPhone();

  await visit({ allowed: false });

  expect(addressOnServer()).toBeNull();
});

test("a registration that fails keeps the token that the city has", async () => {
  const { phone, visit, addressOnServer } = await registeredPhone();
  phone.push.address.set(null);

  await visit();

  expect(addressOnServer()).toEqual(first);
});
