import path from "node:path";
import { CONTENT_TITLE_MAX_LENGTH } from "@machiayumi/contract";
import { measureRoute } from "@machiayumi/contract/admin/content";
import type { ProposedRoute, RouteLine } from "@machiayumi/contract/admin/imports";
import { isOnCityMap } from "../bounds.ts";
import type { Drawing, Line } from "./drawing.ts";
import { joinLines } from "./join-lines.ts";

/** Published walking maps name things in both languages: 芝公園コース／Shiba Park Route. */
const BILINGUAL = /^(.*[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}].*?)[／/] ?([A-Za-z][\p{sc=Latin} -~’]{2,})$/u;

function asTitle(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, CONTENT_TITLE_MAX_LENGTH)
    .toWellFormed();
}

export type Shape = Omit<RouteLine, "name">;

export function shapeOf(points: Line["points"]): Shape {
  const polyline = points.map(({ lat, lng }): [number, number] => [lat, lng]);
  return { polyline, ...measureRoute(polyline) };
}

export function measureLine({ name, points }: Line): RouteLine {
  return { name: asTitle(name), ...shapeOf(points) };
}

/** The file's title names the whole. A part adds its own name, or its number when that name is not its alone. */
function nameParts({ title, lines }: Drawing, numbers: number[], fileName: string): string[] {
  const names = lines.map(({ name }) => asTitle(name));
  const fileStem = asTitle(path.parse(fileName).name);
  if (numbers.length === lines.length) return [asTitle(title) || names[0] || fileStem];

  const [name = ""] = numbers.map((number) => names[number - 1]);
  const isItsAlone = name !== "" && numbers.length === 1 && names.indexOf(name) === names.lastIndexOf(name);
  return isItsAlone ? [asTitle(title), name] : [asTitle(title) || name || fileStem, `(${numbers.join("+")})`];
}

export function proposeRoute(drawing: Drawing, numbers: number[], fileName: string): ProposedRoute {
  const points = joinLines(drawing.lines, numbers);
  const parts = nameParts(drawing, numbers, fileName);
  const japanese = parts.map((part) => part.replace(BILINGUAL, "$1"));
  const english = parts.some((part) => BILINGUAL.test(part)) ? parts.map((part) => part.replace(BILINGUAL, "$2")) : [];
  const { polyline, ...figures } = measureLine({ name: japanese.join(" "), points });
  return { ...figures, nameEn: asTitle(english.join(" ")), isOffMap: !points.every(isOnCityMap) };
}
