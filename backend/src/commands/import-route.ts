import { newRouteSchema, routePreviewOptionsSchema } from "@machiayumi/contract/admin/imports";
import { checkOptions, openFile, readArguments, runImport, withDatabase } from "../imports/command-line.ts";
import type { Drawing } from "../imports/lines/drawing.ts";
import { importRoute } from "../imports/lines/import-route.ts";
import { measureLine, proposeRoute } from "../imports/lines/propose-route.ts";
import { readDrawing } from "../imports/lines/read-drawing.ts";
import { SetupError } from "../run-program.ts";

const USAGE = `Usage: npm run import:route -- FILE
  --line N         which of several lines to import; 1,2,3 joins lines whose ends meet
  --name NAME      the route's name, instead of the one in the file
  --name-en NAME   its English name
  --replace ID     give the line to this existing route
  --draft          add the route as a draft`;

const OUTCOME_TEXTS = { new: "Added", updated: "Replaced the line of", unchanged: "No change to" };

function soleLine({ lines }: Drawing): number[] {
  if (lines.length === 1) return [1];
  const choices = lines
    .map(measureLine)
    .map(
      ({ name, lengthM, polyline }, index) =>
        `  ${index + 1}. ${name || "(no name)"}: ${lengthM} m, ${polyline.length} points`,
    );
  const advice = "Choose one with --line N, or join those whose ends meet with --line 1,2.";
  throw new SetupError([`Nothing was imported. The file has ${lines.length} lines:`, ...choices, advice].join("\n"));
}

await runImport(async () => {
  const { filePath, values } = readArguments(USAGE, {
    line: { type: "string", multiple: true },
    name: { type: "string" },
    "name-en": { type: "string" },
    replace: { type: "string" },
    draft: { type: "boolean" },
  });
  const chosen = routePreviewOptionsSchema.safeParse({ lines: values.line?.join(",").split(",").map(Number) }).data;
  if (!chosen) throw new SetupError(`--line takes line numbers, counting from 1.\n\n${USAGE}`);

  const file = await openFile(filePath);
  const drawing = readDrawing(file.bytes);
  const lines = chosen.lines ?? soleLine(drawing);
  const proposed = proposeRoute(drawing, lines, file.name);
  const newRoute = checkOptions(USAGE, newRouteSchema, {
    name: values.name ?? proposed.name,
    nameEn: values["name-en"] ?? (values.name === undefined ? proposed.nameEn : undefined),
    publish: !values.draft,
  });
  const options = values.replace === undefined ? { lines, ...newRoute } : { lines, replace: values.replace };

  const route = await withDatabase((database, actor) => importRoute(database, actor, drawing, options));
  console.log(
    `${OUTCOME_TEXTS[route.outcome]} "${route.name}" (${route.id}): ${route.lengthM} m, about ${route.estMinutes} min.`,
  );
});
