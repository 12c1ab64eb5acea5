import { haversineM, type LatLng } from "@machiayumi/contract";
import { useState } from "react";
import { usePosition } from "@/hooks/phone/use-position";

const STEP_M = 25;

/** The position, changing only in large steps, so that GPS noise does not shuffle a list under the walker's finger. */
export function useSettledPosition(): LatLng | null {
  const fix = usePosition();
  const [settled, setSettled] = useState(fix);
  if (fix && (!settled || haversineM(fix, settled) >= STEP_M)) setSettled(fix);
  return settled;
}
