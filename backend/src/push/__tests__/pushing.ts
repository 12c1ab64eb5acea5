import { randomBytes } from "node:crypto";
import { beforeEach } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { startMockGateway } from "../../test/push-gateway.ts";
import { addWalker } from "../../test/walkers.ts";
import { queueNewNotices } from "../deliveries.ts";
import { sendBatch } from "../send-batch.ts";

/** A backend whose gateway is a mock. `received` holds the notifications that the mock has accepted. */
export function setUpPushing() {
  const backend = setUpBackend({ pushIosTopic: "jp.example.machiayumi" });
  const received = [];
  let mock;

  beforeEach(async () => {
    received.length = 0;
    mock = await startMockGateway((notification) => received.push(notification));
    backend.settings.pushGatewayUrl = mock.url;
    return () => mock[Symbol.asyncDispose]();
  });

  async function addPhone({ platform = "ios", language = "ja" } = {}) {
    const token = randomBytes(32).toString("hex");
    return { token, ...(await addWalker(backend, { language, push: { token, platform } })) };
  }

  const queue = ({ hasGateway = true } = {}) => queueNewNotices(backend.database, backend.clock.now(), { hasGateway });
  const sendOneBatch = () => sendBatch(backend, backend.server.log);

  return {
    backend,
    received,
    gateway: () => mock.state,
    sentTokens: () => received.flatMap(({ tokens }) => tokens).sort(),
    addPhone,
    addTokens: async (count) => {
      const phones = await Promise.all(Array.from({ length: count }, () => addPhone({ platform: "android" })));
      return phones.map(({ token }) => token).sort();
    },
    publish: (fields = {}, status = "published") =>
      addContent(backend, "notices", { publishedAt: new Date(backend.clock.now()).toISOString(), ...fields }, status),
    queue,
    sendOneBatch,
    sendAllDue: async () => {
      await queue();
      while (await sendOneBatch());
    },
  };
}
