import { announcementOf, isNews, LANGUAGES, type Notice, pushAddressSchema } from "@machiayumi/contract";
import type { FastifyBaseLogger } from "fastify";
import { findPublished } from "../content/queries.ts";
import type { ServerParts } from "../parts.ts";
import {
  cancelDeliveries,
  dropTokens,
  findDueNoticeId,
  findRecipients,
  finishDeliveries,
  type Recipient,
  takeDeliveries,
} from "./deliveries.ts";
import { gatewayOf, isDeadToken, MAX_TOKENS, type Push, sendPush } from "./gateway.ts";

/** The last comes about eight and a half hours after the first. */
const MAX_ATTEMPTS = 10;

const walkerIdsOf = (rows: { walkerId: string }[]) => rows.map(({ walkerId }) => walkerId);
const tokensOf = (rows: { token: string }[]) => rows.map(({ token }) => token);

function pushesFor(notice: Notice, recipients: Recipient[]): Push[] {
  const pushes = LANGUAGES.flatMap((language) =>
    pushAddressSchema.shape.platform.options.map((platform) => {
      const group = recipients.filter((other) => other.language === language && other.platform === platform);
      return { ...announcementOf(notice, language), platform, tokens: group.map(({ token }) => token) };
    }),
  );
  return pushes.filter(({ tokens }) => tokens.length > 0);
}

/** Sends one batch of the due deliveries. Resolves to false when none was due, or all of the batch has to wait. */
export async function sendBatch({ database, clock, settings }: ServerParts, log: FastifyBaseLogger): Promise<boolean> {
  const now = clock.now();
  const noticeId = await findDueNoticeId(database, now);
  if (noticeId === undefined) return false;

  const gateway = gatewayOf(settings);
  const notice = await findPublished(database, "notices", noticeId);
  if (!gateway || !notice || Date.parse(notice.publishedAt) > now || !isNews(notice, now)) {
    await cancelDeliveries(database, noticeId);
    return true;
  }

  const taken = await takeDeliveries(database, noticeId, MAX_TOKENS, now);
  const recipients = await findRecipients(database, walkerIdsOf(taken));
  const failures = (await Promise.all(pushesFor(notice, recipients).map((push) => sendPush(gateway, push)))).flat();
  await dropTokens(database, tokensOf(failures.filter(isDeadToken)));

  const faults = failures.filter((failure) => !isDeadToken(failure));
  if (faults[0]) log.warn({ noticeId, count: faults.length, reason: faults[0].reason }, "Some pushes failed");

  const missedTokens = new Set(tokensOf(faults));
  const missedIds = new Set(walkerIdsOf(recipients.filter(({ token }) => missedTokens.has(token))));
  const finished = taken.filter(({ walkerId, attempts }) => !missedIds.has(walkerId) || attempts >= MAX_ATTEMPTS);
  await finishDeliveries(database, noticeId, walkerIdsOf(finished));
  return finished.length > 0;
}
