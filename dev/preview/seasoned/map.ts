import { city, offsetPosition } from "@machiayumi/contract";
import { blankCustomSpot, saveCustomSpot } from "@/domain/map/custom-spots";
import type { Session } from "@/domain/session/session";

const SPOTS = [
  { icon: "bench", name: "木かげのベンチ", note: "午後は日かげになります。ここでひと休み。", eastM: -260, northM: 330 },
  { icon: "flower", name: "あじさいの小道", note: "見ごろは6月の中ごろ。", eastM: 180, northM: 620 },
  { icon: "home", name: "わが家", note: "", eastM: 900, northM: -380 },
] as const;

export async function addSeasonedSpots(session: Session): Promise<void> {
  for (const { eastM, northM, ...fields } of SPOTS) {
    const blank = blankCustomSpot(session, offsetPosition(city.centre, { eastM, northM }));
    await saveCustomSpot(session, { ...blank, ...fields });
  }
}
