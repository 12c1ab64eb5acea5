import { parseAppCode, type Spot } from "@machiayumi/contract";
import { checkIn, type CheckinRefusal, type StampOutcome } from "@/domain/campaigns/check-in";
import { syncContent } from "@/domain/content/sync-content";
import type { Session } from "@/domain/session/session";
import { findContent } from "@/storage/content";
import { UnreachableError } from "@/utils/errors";

export type ScanRefusal = CheckinRefusal | { kind: "unknown_spot" | "offline" };
type ScanOutcome = { kind: "spot"; spot: Spot } | { kind: "not_app_code" } | StampOutcome | ScanRefusal;

async function lookUpSpot(session: Session, id: string): Promise<ScanOutcome> {
  const find = () => findContent(session.db, "spots", id);
  // A new sign can go up before the phone has heard of its spot.
  const spot = (await find()) ?? (await syncContent(session).then(find));
  return spot ? { kind: "spot", spot } : { kind: "unknown_spot" };
}

/** Acts on the text of a QR code. Text that is not one of the app's codes is neither opened nor sent anywhere. */
export async function readCode(session: Session, text: string): Promise<ScanOutcome> {
  const code = parseAppCode(text);
  if (!code) return { kind: "not_app_code" };
  try {
    return await (code.kind === "spot" ? lookUpSpot(session, code.id) : checkIn(session, code.id));
  } catch (error) {
    if (error instanceof UnreachableError) return { kind: "offline" };
    throw error;
  }
}
