import type { Refusal, SkippedRow } from "./imports.ts";

// The commands print these, and the back office shows them as its English.

export const REFUSAL_MESSAGES = {
  empty_file: "The file is empty. Check that it was saved completely.",
  file_too_large: "The file is larger than {{limit}} MB. Split it, or remove what is not needed.",
  unpacks_too_large: "The file unpacks to more than {{limit}} MB. Split it, or remove what is not needed.",
  damaged_file: "The file is damaged or cut short ({{value}}). Save it again from the program that made it.",
  not_a_table: "The file is not a CSV or Excel (.xlsx) table. Save it as one of those.",
  control_character: "Line {{at}} holds an invisible control character, which garbles the text. Type that line again.",
  old_workbook: "The workbook is an old .xls file or has a password. Save it as .xlsx or CSV, without a password.",
  unclosed_quote:
    'Row {{at}} opens a quotation mark (") that is not closed at the end of its cell. Close or remove it.',
  too_many_rows: "The list has more than {{limit}} rows. Split it into several files.",
  too_many_columns: "Row {{at}} has more than {{limit}} columns. Remove those that are not needed.",
  too_many_cells: "The workbook spans more than {{limit}} cells. Copy the list alone into a new workbook.",
  unknown_sheet: 'The workbook has no sheet named "{{value}}" with anything on it.',
  unknown_column: 'The list has no column "{{value}}".',
  unknown_list: "There is no earlier list number {{value}}.",
  no_name_column: "No column of names was found. Choose one, or head it 名称.",
  no_position_columns: "No latitude and longitude were found. Choose their columns, or add 緯度 and 経度 to the file.",
  ambiguous_columns: "Several columns could be meant: {{value}}. Choose the one to use.",
  old_datum:
    '"{{value}}" is in the old Tokyo datum, about 400 m off. Convert it to the world datum (JGD2011, WGS 84) and label it so.',
  no_usable_rows: "No row has both a name and a usable position. Check the columns and the skipped rows.",
  not_a_route_file: "The file is not GPX, KML, KMZ or GeoJSON. Export the route as one of those.",
  nested_too_deep: "The file nests more than {{limit}} levels deep. Export the route alone.",
  too_many_lines: "The file has more than {{limit}} lines. Export the route alone.",
  too_many_points: "The file has more than {{limit}} points. Export the route alone.",
  route_too_detailed: "The route has more than {{limit}} points. Simplify it in the program that made it.",
  bad_point:
    'Line {{at}} has the point "{{value}}", which is no longitude and latitude. Export it in degrees (WGS 84), longitude first.',
  no_lines: "The file has no line, only points or areas at most. Draw the route as a line and export it again.",
  unknown_line: "The file has no line {{at}}. Its lines are 1 to {{limit}}.",
  lines_apart: "Line {{at}} does not meet an end of the other chosen lines. Import it as a route of its own.",
  unknown_route: 'There is no route with the id "{{value}}".',
  route_name_taken: "A route of this name exists: {{value}}. Give another name, or replace that route's line.",
} satisfies Record<Refusal["reason"], string>;

export const SKIP_MESSAGES = {
  example: 'It is marked as an example ("{{value}}").',
  no_name: "It has no name. Fill one in.",
  no_position: "Its latitude or longitude is blank. Fill in both.",
  zero_position: 'Its position is "{{value}}". Replace the 0 with the real number.',
  unreadable_position: '"{{value}}" cannot be read as a position. Write it like 35.6812, 139.7671.',
  outside_japan: '"{{value}}" is not in Japan. Give latitude and longitude in degrees, like 35.6812, 139.7671.',
  too_long: '"{{value}}" is too long. Shorten it.',
  bad_character: '"{{value}}" holds a control character. Type it again.',
} satisfies Record<SkippedRow["cause"], string>;
