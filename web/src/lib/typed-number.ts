import { tidyLine } from "@machiayumi/contract";

const THOUSANDS_SEPARATOR = /,(?=\d{3}(\D|$))/g;

/** Reads a number as people type it: "10,000" and "１００００" alike. A blank is undefined, and other text is NaN. */
export function typedNumber(typed: string | number | undefined): number | undefined {
  const text = tidyLine(String(typed ?? "")).replace(THOUSANDS_SEPARATOR, "");
  return text === "" ? undefined : Number(text);
}
