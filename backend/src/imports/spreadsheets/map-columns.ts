import {
  REQUIRED_COLUMNS,
  SPOT_COLUMNS,
  type ColumnMapping,
  type Refusal,
  type SpotColumn,
  type TableLayout,
} from "@machiayumi/contract/admin/imports";
import { ImportRefused } from "../refusal.ts";
import { excerpt } from "../wording.ts";
import { isOldDatum, meaningsOf } from "./column-names.ts";
import type { Row } from "./sheet.ts";

type Headings = TableLayout["headings"];

/** Narrows the items down, unless that would leave none. */
function prefer<Item>(items: Item[], isBetter: (item: Item) => boolean): Item[] {
  return items.some(isBetter) ? items.filter(isBetter) : items;
}

/** The columns that suit a field best. A column that merely repeats the first of them is left out. */
function bestColumns(field: SpotColumn, headings: Headings, body: Row[]) {
  const named = headings.flatMap((heading, column) =>
    meaningsOf(heading.label)
      .filter((meaning) => meaning.field === field)
      .map(({ rank }) => ({ ...heading, column, rank })),
  );
  const filled = prefer(named, ({ sample }) => sample !== "");
  const usable = prefer(filled, ({ label }) => !isOldDatum(label));
  const [best, ...others] = usable.sort((a, b) => a.rank - b.rank);
  if (!best) return [];
  const differs = (column: number) => body.some(({ cells }) => cells[column] !== cells[best.column]);
  return [best, ...others.filter(({ rank, column }) => rank === best.rank && differs(column))];
}

function findObstacle(columns: ColumnMapping, headings: Headings): Refusal | undefined {
  if (columns.name === null) return { reason: "no_name_column" };
  if (columns.lat === null || columns.lng === null) return { reason: "no_position_columns" };
  const old = headings.find(({ label }, column) => [columns.lat, columns.lng].includes(column) && isOldDatum(label));
  return old && { reason: "old_datum", value: excerpt(old.label) };
}

export function mapColumns(headings: Headings, body: Row[], chosen: ColumnMapping) {
  const columns: ColumnMapping = {};
  let ambiguity: Refusal | undefined;

  for (const field of SPOT_COLUMNS) {
    const choice = chosen[field];
    if (choice !== undefined) {
      if (choice !== null && choice >= headings.length) {
        throw new ImportRefused({ reason: "unknown_column", value: String(choice + 1) });
      }
      columns[field] = choice;
      continue;
    }
    const candidates = bestColumns(field, headings, body);
    if (candidates.length > 1 && REQUIRED_COLUMNS.includes(field)) {
      const value = candidates.map(({ column, label }) => `${column + 1}. ${excerpt(label)}`).join(", ");
      ambiguity ??= { reason: "ambiguous_columns", value };
      columns[field] = null;
    } else {
      columns[field] = candidates[0]?.column ?? null;
    }
  }
  return { columns, obstacle: ambiguity ?? findObstacle(columns, headings) };
}
