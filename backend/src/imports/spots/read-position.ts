import { tidyLine, type LatLng } from "@machiayumi/contract";
import type { SkippedRow } from "@machiayumi/contract/admin/imports";
import { isInJapan } from "../bounds.ts";

type PositionReading = { position: LatLng; swapped: boolean } | { cause: SkippedRow["cause"] };

const LONGEST_POSITION = 100;

/** Hemisphere letters, a stray comma, and the marks that make a spreadsheet keep a number as text: '35.1 and ="35.1". */
const DECORATION = /^(北緯|東経|緯度|経度|[NE+:'=" ])+|[NE", ]+$/gi;
const DECIMAL_DEGREES = /^(-?\d+(?:[.,]\d*)?(?:e[+-]?\d+)?) ?[°度]?$/i;
const DEGREES_MINUTES_SECONDS = [
  /^(\d+) ?[°度: -] ?(\d\d?) ?['′’分: -] ?(\d\d?(?:\.\d+)?) ?(?:[”秒]|['′’]{2})?$/,
  /^(\d+) ?[°度] ?(\d\d?(?:\.\d+)?) ?['′’分]$/,
  /^(\d+)\.(\d\d?)\.(\d\d?(?:\.\d+)?)$/,
];

function readDegrees(cell: string): number | undefined {
  if (cell.length > LONGEST_POSITION) return undefined;
  const text = tidyLine(cell).replace(DECORATION, "");
  const decimal = DECIMAL_DEGREES.exec(text)?.[1];
  if (decimal) return Number(decimal.replace(",", "."));

  const parts = DEGREES_MINUTES_SECONDS.map((form) => form.exec(text)).find(Boolean);
  if (!parts) return undefined;
  const [degrees = 0, minutes = 0, seconds = 0] = parts.slice(1).map(Number);
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : undefined;
}

/** Drops the noise in a spreadsheet's last digits, so that a list reads the same from CSV and XLSX. */
function withoutNoise(degrees: number): number {
  return Number(degrees.toFixed(10));
}

export function readPosition(latCell: string, lngCell: string): PositionReading {
  if (latCell === "" || lngCell === "") return { cause: "no_position" };
  const first = readDegrees(latCell);
  const second = readDegrees(lngCell);
  if (first === undefined || second === undefined) return { cause: "unreadable_position" };
  if (first === 0 || second === 0) return { cause: "zero_position" };

  // All of Japan's longitudes are greater than all of its latitudes, so the order is never in doubt.
  const position = { lat: withoutNoise(Math.min(first, second)), lng: withoutNoise(Math.max(first, second)) };
  return isInJapan(position) ? { position, swapped: first > second } : { cause: "outside_japan" };
}

/** Reads a cell that holds both numbers, such as "35.68, 139.76" or "POINT (139.76 35.68)". */
export function readPositionPair(cell: string): PositionReading {
  if (cell === "") return { cause: "no_position" };
  const text = tidyLine(cell.replace(/^point|[()（）[\]]/gi, ""));
  const [first, second] =
    [/, /, /[,、/;]/, / ?(?=東経|経度|E ?\d)/, / /]
      .map((separator) => text.split(separator))
      .find((parts) => parts.length === 2) ?? [];
  if (!first || !second) return { cause: "unreadable_position" };
  const reading = readPosition(first, second);
  return "cause" in reading ? reading : { ...reading, swapped: false };
}
