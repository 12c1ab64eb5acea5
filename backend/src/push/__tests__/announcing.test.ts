import { DAY_MS, HOUR_MS } from "@machiayumi/contract";
import { expect, it } from "vitest";
import { setUpPushing } from "./pushing.ts";

const { backend, received, sentTokens, addPhone, addTokens, publish, queue, sendOneBatch, sendAllDue } = setUpPushing();
const inAnHour = () => new Date(backend.clock.now() + HOUR_MS).toISOString();

it("pushes a new notice to each walker in their language", async () => {
  const japanese = await addPhone({ language: "ja" });
  const english = await addPhone({ language: "en" });
  await publish({ title: "ウォーキング大会", titleEn: "Walking day" });

  await sendAllDue();

  expect(Object.fromEntries(received.map(({ title, tokens }) => [title, tokens]))).toEqual({
    ウォーキング大会: [japanese.token],
    "Walking day": [english.token],
  });
});

it("does not push a draft", async () => {
  await addPhone();
  await publish({}, "draft");

  await sendAllDue();

  expect(received).toEqual([]);
});

it("pushes a scheduled notice at its time, and not before", async () => {
  const { token } = await addPhone();
  await publish({ publishedAt: inAnHour() });
  await sendAllDue();
  expect(received).toEqual([]);

  backend.clock.advance(HOUR_MS);
  await sendAllDue();

  expect(sentTokens()).toEqual([token]);
});

it("does not push an edit", async () => {
  await addPhone();
  await publish();
  await sendAllDue();

  await publish({ title: "訂正" });
  await sendAllDue();

  expect(received).toHaveLength(1);
});

it("does not push a notice again when it is withdrawn and republished", async () => {
  await addPhone();
  await publish();
  await sendAllDue();
  await publish({}, "withdrawn");
  backend.clock.advance(HOUR_MS);

  await publish();
  await sendAllDue();

  expect(received).toHaveLength(1);
});

it("does not push what was published before there was a gateway", async () => {
  await addPhone();
  await publish();
  await queue({ hasGateway: false });

  await sendAllDue();

  expect(received).toEqual([]);
});

it("does not push to a walker who joined after the notice came out", async () => {
  await publish();
  backend.clock.advance(HOUR_MS);
  await addPhone();

  await sendAllDue();

  expect(received).toEqual([]);
});

it("does not push a notice that has waited more than a week", async () => {
  await addPhone();
  await publish();
  await queue();
  backend.clock.advance(8 * DAY_MS);

  await sendAllDue();

  expect(received).toEqual([]);
});

it("stops half-way when the notice is withdrawn", async () => {
  await addTokens(501);
  await publish();
  await queue();
  await sendOneBatch();

  await publish({}, "withdrawn");
  await sendAllDue();

  expect(sentTokens()).toHaveLength(500);
});

it("stops when the notice is put off to a later time", async () => {
  await addPhone();
  await publish();
  await queue();

  await publish({ publishedAt: inAnHour() });
  await sendAllDue();

  expect(received).toEqual([]);
});

it("does not push to a walker who deleted their data while the push was waiting", async () => {
  const phone = await addPhone();
  await publish();
  await queue();

  await phone.delete(`/device/${phone.deviceId}`);
  await sendAllDue();

  expect(received).toEqual([]);
});

it("pushes each of two notices that come out together", async () => {
  await addPhone();
  await publish({ id: "n1" });
  await publish({ id: "n2" });

  await sendAllDue();

  expect(received.map(({ collapse_id }) => collapse_id).sort()).toEqual(["n1", "n2"]);
});
