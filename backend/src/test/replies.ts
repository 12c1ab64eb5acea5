import type { Problem } from "@machiayumi/contract";
import type { LightMyRequestResponse } from "fastify";

/** A refusal's status and code, as "422 too_many_steps". */
export function refusalOf(reply: LightMyRequestResponse): string {
  return `${reply.statusCode} ${reply.json<Problem>().code}`;
}
