import { tidyLine, type LatLng } from "@machiayumi/contract";

const THOUSANDS_SEPARATOR = /,(?=\d{3}(\D|$))/g;
const TWO_DECIMALS = /^\D*?(-?\d+\.\d+)\D+?(-?\d+\.\d+)\D*$/;

/** In kana mode, the comma and full stop keys type 、 and 。. */
function inHalfWidth(typed: string): string {
  return tidyLine(typed).replaceAll("、", ",").replaceAll("。", ".");
}

/** Reads a number as people type it: "10,000" and "１００００" alike. A blank is undefined, and other text is NaN. */
export function typedNumber(typed: string | number | undefined): number | undefined {
  const text = inHalfWidth(String(typed ?? "")).replace(THOUSANDS_SEPARATOR, "");
  return text === "" ? undefined : Number(text);
}

/** Reads a position as a map site or a spreadsheet copies it: "33.025, 130.435". A GIS puts the longitude first. */
export function copiedPosition(copied: string): LatLng | undefined {
  const found = TWO_DECIMALS.exec(inHalfWidth(copied));
  if (!found) return undefined;
  const [first, second] = [Number(found[1]), Number(found[2])];
  return Math.abs(first) > 90 ? { lat: second, lng: first } : { lat: first, lng: second };
}
