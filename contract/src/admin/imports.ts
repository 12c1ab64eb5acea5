import { z } from "zod";
import { contentIdSchema, routeSchema, SPOT_CATEGORIES } from "../content.ts";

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

export const SPOT_COLUMNS = [
  "name",
  "lat",
  "lng",
  "rowId",
  "description",
  "address",
  "nameEn",
  "descriptionEn",
] as const;
export type SpotColumn = (typeof SPOT_COLUMNS)[number];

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

const skippedRowSchema = z.object({
  row: z.int(),
  name: z.string(),
  cause: z.enum([
    "example",
    "no_name",
    "no_position",
    "zero_position",
    "unreadable_position",
    "outside_japan",
    "too_long",
    "bad_character",
  ]),
  value: z.string(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const IMPORT_OUTCOMES = ["new", "updated", "unchanged"] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

const importedRowSchema = z.object({
  row: z.int(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  outcome: z.enum(IMPORT_OUTCOMES),
  changes: z.array(
    z.object({
      field: z.enum(["name", "position", "category", "description", "nameEn", "descriptionEn"]),
      from: z.string(),
      to: z.string(),
    }),
  ),
  notes: z.array(z.enum(["swapped", "off_map"])),
});
export type ImportedRow = z.infer<typeof importedRowSchema>;

const tableLayoutSchema = z.object({
  sheets: z.array(z.object({ name: z.string(), holdsSpots: z.boolean() })),
  sheet: z.string(),
  headerRow: z.int(),
  headings: z.array(z.object({ label: z.string(), sample: z.string() })),
  columns: columnMappingSchema,
});
export type TableLayout = z.infer<typeof tableLayoutSchema>;

export const spotImportReportSchema = z.object({
  layout: tableLayoutSchema,
  /** What must be put right before the file can be saved. */
  obstacle: refusalSchema.optional(),
  lists: z.array(z.object({ id: z.int(), fileName: z.string(), spotCount: z.int(), importedAt: z.iso.datetime() })),
  /** The list that the file updates, unless it is a new one. */
  listId: z.int().optional(),
  rows: z.array(importedRowSchema),
  skipped: z.array(skippedRowSchema),
  /** Published spots of that list that the file no longer has. They stay as they are. */
  absent: z.array(z.object({ id: contentIdSchema, name: z.string() })),
});
export type SpotImportReport = z.infer<typeof spotImportReportSchema>;

/** Ends of two lines that are this close are one place, drawn twice. */
export const LINE_JOIN_M = 10;

const polylineSchema = z.array(z.tuple([z.number(), z.number()]));
const routeLineSchema = z.object({ name: z.string(), polyline: polylineSchema, lengthM: z.int(), estMinutes: z.int() });
export type RouteLine = z.infer<typeof routeLineSchema>;

/** Lines count from 1. Several make one route only where their ends meet. */
const lineNumbersSchema = z.array(z.int().positive()).max(IMPORT_LIMITS.lines);

export const routePreviewOptionsSchema = z.object({ lines: lineNumbersSchema.optional() });

export const routePreviewSchema = z.object({
  lines: z.array(routeLineSchema),
  chosen: lineNumbersSchema,
  /** What the chosen lines make. */
  route: routeLineSchema.extend({ nameEn: z.string() }).optional(),
  obstacle: refusalSchema.optional(),
  /** The routes that the file could replace the line of. */
  existing: z.array(z.object({ id: contentIdSchema, name: z.string() })),
});
export type RoutePreview = z.infer<typeof routePreviewSchema>;

export const routeImportOptionsSchema = routeSchema.pick({ name: true, nameEn: true }).extend({
  lines: lineNumbersSchema.min(1),
  /** The route that takes this line, and keeps its texts and status. */
  replace: contentIdSchema.optional(),
  publish: z.boolean().default(true),
});
export type RouteImportOptions = z.infer<typeof routeImportOptionsSchema>;

export const routeImportResultSchema = routeSchema
  .pick({ id: true, name: true, lengthM: true, estMinutes: true })
  .extend({ outcome: z.enum(IMPORT_OUTCOMES) });
export type RouteImportResult = z.infer<typeof routeImportResultSchema>;
