import { rankingSchema, type Period } from "@machiayumi/contract";
import type { Api } from "./client";

export function getRanking(api: Api, period: Period) {
  return api({ method: "GET", url: "/ranking", params: { period }, reply: rankingSchema });
}
