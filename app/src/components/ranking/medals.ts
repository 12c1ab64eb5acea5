import type { ColorName } from "@/constants/colors";

const MEDALS: ColorName[] = ["gold", "silver", "bronze"];

/** By rank and not by position, so that tied walkers get the same medal. */
export function medalFor(rank: number): ColorName | undefined {
  return MEDALS[rank - 1];
}
