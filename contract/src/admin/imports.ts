import { z } from "zod";
import { routeSchema, SPOT_CATEGORIES, type Route } from "../content.ts";

export const BYTES_PER_MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileMb: 25,
  unpackedMb: 100,
  rows: 50_000,
  columns: 1_024,
  /** In a workbook, up to the last row and column that hold a value. */
  cells: 10_000_000,
  /** How far down a sheet its column names can be. */
  headerRow: 100,
  nesting: 64,
  lines: 1_000,
  points: 200_000,
} as const;

/** Why a whole file cannot come in. */
export const refusalSchema = z.object({
  reason: z.enum([
    "empty_file",
    "file_too_large",
    "unpacks_too_large",
    "damaged_file",
    "not_a_table",
    "control_character",
    "old_workbook",
    "unclosed_quote",
    "too_many_rows",
    "too_many_columns",
    "too_many_cells",
    "unknown_sheet",
    "unknown_column",
    "unknown_list",
    "no_name_column",
    "no_position_columns",
    "ambiguous_columns",
    "old_datum",
    "no_usable_rows",
    "not_a_route_file",
    "nested_too_deep",
    "too_many_lines",
    "too_many_points",
    "route_too_detailed",
    "bad_point",
    "no_lines",
    "unknown_line",
    "lines_apart",
    "unknown_route",
    "route_name_taken",
  ]),
  /** The row of a table, or the number of a route's line. */
  at: z.int().optional(),
  value: z.string().optional(),
  limit: z.int().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export function refusalForSize(byteCount: number): Refusal | undefined {
  if (byteCount === 0) return { reason: "empty_file" };
  const limit = IMPORT_LIMITS.fileMb;
  return byteCount > limit * BYTES_PER_MB ? { reason: "file_too_large", limit } : undefined;
}

export const SPOT_COLUMNS = [
  "name",
  "rowId",
  "lat",
  "lng",
  "description",
  "address",
  "nameEn",
  "descriptionEn",
] as const;
export type SpotColumn = (typeof SPOT_COLUMNS)[number];
export const REQUIRED_COLUMNS: readonly SpotColumn[] = ["name", "lat", "lng"];

/** Columns count from 0, and null means "none". `lat` and `lng` share a column that holds both numbers. */
const columnMappingSchema = z.partialRecord(z.enum(SPOT_COLUMNS), z.int().nonnegative().nullable());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const NEW_LIST = "new";

/** Whatever is left out is worked out from the file. */
export const spotImportOptionsSchema = z.object({
  category: z.enum(SPOT_CATEGORIES),
  sheet: z.string().max(200).optional(),
  /** Counts from 1. 0 means that the sheet has no column names. */
  headerRow: z.int().min(0).max(IMPORT_LIMITS.headerRow).optional(),
  columns: columnMappingSchema.optional(),
  /** The earlier list that the file is a newer copy of. */
  list: z.union([z.int().positive(), z.literal(NEW_LIST)]).optional(),
  /** Applies to new spots. Those that exist keep their status. */
  publish: z.boolean().default(true),
});
export type SpotImportOptions = z.infer<typeof spotImportOptionsSchema>;

export interface SkippedRow {
  row: number;
  name: string;
  cause:
    | "example"
    | "no_name"
    | "no_position"
    | "zero_position"
    | "unreadable_position"
    | "outside_japan"
    | "too_long"
    | "bad_character";
  value: string;
}

export const IMPORT_OUTCOMES = ["new", "updated", "unchanged"] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export const ROW_NOTES = ["swapped", "off_map"] as const;

export interface ImportedRow {
  row: number;
  name: string;
  lat: number;
  lng: number;
  changes: {
    field: "name" | "position" | "category" | "description" | "nameEn" | "descriptionEn";
    from: string;
    to: string;
  }[];
  notes: (typeof ROW_NOTES)[number][];
}

export interface TableLayout {
  sheets: { name: string; holdsSpots: boolean }[];
  sheet: string;
  headerRow: number;
  headings: { label: string; sample: string }[];
  columns: ColumnMapping;
}

export interface ImportedList {
  id: number;
  fileName: string;
  spotCount: number;
  importedAt: string;
}

export interface SpotImportReport {
  layout: TableLayout;
  /** What must be put right before the file can be saved. */
  obstacle?: Refusal;
  lists: ImportedList[];
  /** The list that the file updates, unless it is a new one. */
  listId?: number;
  rows: Record<ImportOutcome, ImportedRow[]>;
  skipped: SkippedRow[];
  /** Published spots of that list that the file no longer has. They stay as they are. */
  absent: { id: string; name: string }[];
}

/** Ends of two lines that are this close are one place, drawn twice. */
export const LINE_JOIN_M = 10;

export type RouteLine = Pick<Route, "name" | "polyline" | "lengthM" | "estMinutes">;

export interface ProposedRoute extends Omit<RouteLine, "polyline"> {
  nameEn: string;
  isOffMap: boolean;
}

/** Lines count from 1. Several make one route only where their ends meet. */
const lineNumbersSchema = z.array(z.int().positive()).max(IMPORT_LIMITS.lines);

export const routePreviewOptionsSchema = z.object({ lines: lineNumbersSchema.optional() });

export interface RoutePreview {
  lines: RouteLine[];
  chosen: number[];
  /** What the chosen lines make. */
  route?: ProposedRoute;
  obstacle?: Refusal;
  /** The routes whose line the file could replace. */
  existing: { id: string; name: string }[];
}

export const newRouteSchema = routeSchema
  .pick({ name: true, nameEn: true })
  .extend({ publish: z.boolean().default(true) });

/** The lines replace those of a route, which keeps its texts and status, or they make a new one. */
export const routeImportOptionsSchema = z.union([
  z.object({ lines: lineNumbersSchema.min(1), replace: z.string().max(200) }),
  newRouteSchema.extend({ lines: lineNumbersSchema.min(1) }),
]);
export type RouteImportOptions = z.infer<typeof routeImportOptionsSchema>;

export interface RouteImportResult extends Pick<Route, "id" | "name" | "lengthM" | "estMinutes"> {
  outcome: ImportOutcome;
}
