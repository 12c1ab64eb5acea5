import { SPOT_CATEGORIES } from "@machiayumi/contract";
import { NEW_LIST, SPOT_COLUMNS, spotImportOptionsSchema } from "@machiayumi/contract/admin/imports";
import { checkOptions, openFile, readArguments, runImport, withDatabase } from "../imports/command-line.ts";
import { ImportRefused } from "../imports/refusal.ts";
import { describeReport, describeSkip } from "../imports/spots/describe-report.ts";
import { importSpots, previewSpots } from "../imports/spots/import-spots.ts";
import { readSpotList, type SpotList } from "../imports/spots/read-spot-list.ts";
import { excerpt } from "../imports/wording.ts";
import { SetupError } from "../run-program.ts";

const USAGE = `Usage: npm run import:spots -- FILE --category NAME
  --category NAME    ${SPOT_CATEGORIES.join(", ")}
  --sheet NAME       the workbook's sheet
  --header-row N     the row of column names, or 0 if there is none
  --column FIELD=N   read a field from column N, or from none with 0: ${SPOT_COLUMNS.join(", ")}
  --list N|new       the earlier list that the file updates
  --draft            add new spots as drafts
  --preview          say what would happen, and save nothing`;

function readColumnChoice(choice: string): [string, number | null] {
  const [field = "", number] = choice.split("=");
  return [field, number === "0" ? null : Number(number) - 1];
}

/** The back office shows these to its editor. Here nobody looks before the save, so they stop it. */
function checkIsClear({ layout, skipped, obstacle }: SpotList, isSheetChosen: boolean): void {
  const sheets = layout.sheets.filter(({ holdsSpots }) => holdsSpots).map(({ name }) => `"${excerpt(name)}"`);
  if (sheets.length > 1 && !isSheetChosen) {
    throw new SetupError(`Several sheets hold spots: ${sheets.join(", ")}. Choose one with --sheet NAME.`);
  }
  if (!obstacle) return;
  const columns = layout.headings.map(({ label, sample }, index) => `${index + 1}. ${excerpt(label) || sample}`);
  for (const row of skipped) console.error(describeSkip(row));
  console.error(`Columns in row ${layout.headerRow}, to choose with --column FIELD=N: ${columns.join(", ")}`);
  throw new ImportRefused(obstacle);
}

await runImport(async () => {
  const { filePath, values } = readArguments(USAGE, {
    category: { type: "string" },
    sheet: { type: "string" },
    "header-row": { type: "string" },
    column: { type: "string", multiple: true },
    list: { type: "string" },
    draft: { type: "boolean" },
    preview: { type: "boolean" },
  });
  const options = checkOptions(USAGE, spotImportOptionsSchema, {
    category: values.category,
    sheet: values.sheet,
    headerRow: values["header-row"] && Number(values["header-row"]),
    columns: values.column && Object.fromEntries(values.column.map(readColumnChoice)),
    list: values.list && (values.list === NEW_LIST ? NEW_LIST : Number(values.list)),
    publish: !values.draft,
  });
  const list = await readSpotList(await openFile(filePath), options);
  checkIsClear(list, options.sheet !== undefined);

  const report = await withDatabase((database, actor) =>
    values.preview ? previewSpots(database, list, options, actor.now) : importSpots(database, actor, list, options),
  );
  console.log(describeReport(report).join("\n"));
  if (values.preview) {
    for (const { id, fileName, spotCount } of report.lists) console.log(`List ${id}: ${fileName}, ${spotCount} spots`);
    console.log("This was a preview, so nothing was saved.");
  }
});
