import { isDeepStrictEqual } from "node:util";
import type { RouteImportOptions, RouteImportResult, RoutePreview } from "@machiayumi/contract/admin/imports";
import { recordAudit, type Actor } from "../../audit/record.ts";
import { selectContent } from "../../content/queries.ts";
import { saveContent, withContentLock } from "../../content/store.ts";
import type { Database } from "../../database/database.ts";
import { newContentId } from "../new-id.ts";
import { ImportRefused } from "../refusal.ts";
import type { Drawing } from "./drawing.ts";
import { joinLines } from "./join-lines.ts";
import { measureLine, proposeRoute } from "./propose-route.ts";

/** Only a file's sole line is chosen for the editor. */
export async function previewRoute(
  database: Database,
  drawing: Drawing,
  fileName: string,
  chosen = drawing.lines.length === 1 ? [1] : [],
): Promise<RoutePreview> {
  const routes = await selectContent(database, "routes").orderBy("updatedAt", "desc").execute();
  const existing = routes.map(({ item }) => ({ id: item.id, name: item.name }));
  const preview = { lines: drawing.lines.map(measureLine), chosen, existing };
  if (chosen.length === 0) return preview;
  try {
    return { ...preview, route: proposeRoute(drawing, chosen, fileName) };
  } catch (error) {
    if (!(error instanceof ImportRefused)) throw error;
    return { ...preview, obstacle: error.refusal };
  }
}

export async function importRoute(
  database: Database,
  actor: Actor,
  drawing: Drawing,
  { lines, name, nameEn, replace, publish }: RouteImportOptions,
): Promise<RouteImportResult> {
  const { polyline, lengthM, estMinutes } = measureLine({ name, points: joinLines(drawing.lines, lines) });

  return withContentLock(database, async (transaction) => {
    const routes = await selectContent(transaction, "routes").execute();
    const known = routes.find(({ item }) => (replace ? item.id === replace : item.name === name));
    if (replace && !known) throw new ImportRefused({ reason: "unknown_route", value: replace });

    const texts = known?.item ?? { id: newContentId(), name, nameEn: nameEn || undefined, description: "" };
    const summary = { id: texts.id, name: texts.name, lengthM, estMinutes };
    if (isDeepStrictEqual(known?.item.polyline, polyline)) return { ...summary, outcome: "unchanged" };
    if (known && !replace) throw new ImportRefused({ reason: "route_name_taken", value: `${name} (${texts.id})` });

    const item = { ...texts, polyline, lengthM, estMinutes };
    const status = known?.status ?? (publish ? "published" : "draft");
    await saveContent(transaction, "routes", { item, status }, actor.now);
    await recordAudit(transaction, actor, {
      action: "route_imported",
      subject: item.name,
      kind: "routes",
      itemId: item.id,
    });
    return { ...summary, outcome: known ? "updated" : "new" };
  });
}
