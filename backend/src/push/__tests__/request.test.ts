import { CONTENT_BODY_MAX_LENGTH, CONTENT_TITLE_MAX_LENGTH } from "@machiayumi/contract";
import { expect, it } from "vitest";
import { setUpPushing } from "./pushing.ts";

const { backend, gateway, received, addPhone, publish, sendAllDue } = setUpPushing();
const notice = { id: "n7", title: "大会", body: "ご参加ください。" };
const shown = { title: "大会", message: "ご参加ください。", sound: "default", priority: "high" };

it("gives an iPhone the app's topic, and the notice's id under body", async () => {
  const { token } = await addPhone({ platform: "ios" });
  await publish(notice);

  await sendAllDue();

  expect(received).toEqual([
    {
      ...shown,
      tokens: [token],
      platform: 1,
      topic: "jp.example.machiayumi",
      collapse_id: "n7",
      data: { body: { noticeId: "n7" } },
    },
  ]);
});

it("gives Android the channel and the notice's id, and no topic", async () => {
  const { token } = await addPhone({ platform: "android" });
  await publish(notice);

  await sendAllDue();

  expect(received).toEqual([
    {
      ...shown,
      tokens: [token],
      platform: 2,
      android: { notification: { channel_id: "notices", tag: "n7" } },
      data: { noticeId: "n7", tag: "n7" },
    },
  ]);
});

it.each(["歩", "𠮷", "<"])("keeps the longest notice of %s well within 4 kB", async (character) => {
  const filled = (length) => character.repeat(length / character.length);
  await addPhone();
  await publish({ id: "n".repeat(64), title: filled(CONTENT_TITLE_MAX_LENGTH), body: filled(CONTENT_BODY_MAX_LENGTH) });

  await sendAllDue();

  // The gateway writes "<" in six bytes.
  expect(Buffer.byteLength(JSON.stringify(received[0]).replaceAll("<", "\\u003c"))).toBeLessThan(3000);
});

it.each(["/", "/api/push"])("takes a gateway address that ends in %s", async (ending) => {
  backend.settings.pushGatewayUrl += ending;
  await addPhone();
  await publish();

  await sendAllDue();

  expect(received).toHaveLength(1);
});

it("shows its bearer token to a gateway that wants one", async () => {
  gateway().bearer = backend.settings.pushGatewayToken = "s3cret";
  await addPhone();
  await publish();

  await sendAllDue();

  expect(received).toHaveLength(1);
});
