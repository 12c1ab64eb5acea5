import { type Announcement, NOTICE_CHANNEL_ID, type PushAddress, SECOND_MS } from "@machiayumi/contract";
import { z } from "zod";
import type { Settings } from "../settings.ts";

/** gorush refuses more Android tokens than this in one notification. */
export const MAX_TOKENS = 500;
const TIMEOUT_MS = 30 * SECOND_MS;

// gorush passes on Apple's reason or Google's message as it comes.
const DEAD_TOKEN = /unregistered|NotRegistered|BadDeviceToken|ExpiredToken|entity was not found|not a valid FCM/i;

const replySchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })).nullish(),
});

interface Gateway {
  pushUrl: string;
  bearer?: string;
  iosTopic?: string;
}

export interface Push extends Announcement {
  platform: PushAddress["platform"];
  tokens: string[];
}

interface Failure {
  token: string;
  reason: string;
}

export function gatewayOf({ pushGatewayUrl, pushGatewayToken, pushIosTopic }: Settings): Gateway | undefined {
  if (pushGatewayUrl === undefined) return undefined;
  const pushUrl = pushGatewayUrl.replace(/(\/api\/push)?\/*$/, "/api/push");
  return { pushUrl, bearer: pushGatewayToken, iosTopic: pushIosTopic };
}

export function isDeadToken({ reason }: Failure): boolean {
  return DEAD_TOKEN.test(reason);
}

// The notice's id is the collapse id and the tag, so a push that is sent again replaces the first on the phone.
function notificationOf({ noticeId, title, excerpt, platform, tokens }: Push, { iosTopic }: Gateway) {
  const common = { tokens, title, message: excerpt, sound: "default", priority: "high" };
  if (platform === "ios") {
    // expo-notifications reads an iPhone's data from `body` alone.
    return { ...common, platform: 1, topic: iosTopic, collapse_id: noticeId, data: { body: { noticeId } } };
  }
  // No `topic` here, where it would mean a broadcast.
  const notification = { channel_id: NOTICE_CHANNEL_ID, tag: noticeId };
  return { ...common, platform: 2, android: { notification }, data: { noticeId, tag: noticeId } };
}

async function post(gateway: Gateway, push: Push) {
  const response = await fetch(gateway.pushUrl, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(gateway.bearer && { authorization: `Bearer ${gateway.bearer}` }),
    },
    body: JSON.stringify({ notifications: [notificationOf(push, gateway)] }),
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await response.json().catch(() => undefined);
  const reply = replySchema.safeParse(body).data;
  if (!response.ok || !reply) throw new Error(`The answer, with status ${response.status}, was not usable.`);
  if (reply.counts === 0) throw new Error(`The gateway has ${push.platform} switched off.`);
  return reply;
}

/** How gorush reports a token under its default, `log.hide_token`. */
function masked(token: string): string {
  const stars = "*".repeat(10);
  return stars + token.slice(stars.length, -stars.length) + stars;
}

/** Resolves to the tokens that the push did not reach. A gateway that is down fails them all. */
export async function sendPush(gateway: Gateway, push: Push): Promise<Failure[]> {
  try {
    const { logs } = await post(gateway, push);
    const failed = logs?.filter(({ type }) => type === "failed-push");
    const reasons = new Map(failed?.map(({ token, error }) => [token, error]));
    return push.tokens.flatMap((token) => {
      // An entry with no token stands for them all.
      const reason = reasons.get(token) ?? reasons.get(masked(token)) ?? reasons.get("");
      return reason === undefined ? [] : [{ token, reason }];
    });
  } catch (error) {
    // fetch keeps what went wrong with a connection in the cause.
    const reason = String(error instanceof Error && error.cause instanceof Error ? error.cause : error);
    return push.tokens.map((token) => ({ token, reason }));
  }
}
