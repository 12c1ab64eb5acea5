import { isDeepStrictEqual } from "node:util";
import { newContentId } from "@machiayumi/contract/admin/content";
import type { RouteImportOptions, RouteImportResult, RoutePreview } from "@machiayumi/contract/admin/imports";
import { recordAudit, type Actor } from "../../audit/record.ts";
import { selectContent, type StoredContent } from "../../content/queries.ts";
import { saveContent, withContentLock } from "../../content/store.ts";
import type { Database } from "../../database/database.ts";
import { ImportRefused } from "../refusal.ts";
import type { Drawing } from "./drawing.ts";
import { joinLines } from "./join-lines.ts";
import { measureLine, proposeRoute, shapeOf, type Shape } from "./propose-route.ts";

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

/** A name finds a route only when it has this very line, so that a second click adds nothing and overwrites nothing. */
function findTarget(routes: StoredContent<"routes">[], options: RouteImportOptions, shape: Shape) {
  const hasThisLine = ({ item }: StoredContent<"routes">) => isDeepStrictEqual(item.polyline, shape.polyline);

  if ("replace" in options) {
    const known = routes.find(({ item }) => item.id === options.replace);
    if (!known) throw new ImportRefused({ reason: "unknown_route", value: options.replace });
    return { ...known, outcome: hasThisLine(known) ? "unchanged" : "updated" } as const;
  }

  const { name, nameEn, publish } = options;
  const namesake = routes.find(({ item }) => item.name === name);
  if (namesake && hasThisLine(namesake)) return { ...namesake, outcome: "unchanged" } as const;
  if (namesake) throw new ImportRefused({ reason: "route_name_taken", value: `${name} (${namesake.item.id})` });
  const item = { id: newContentId(), name, nameEn: nameEn || undefined, description: "" };
  return { item, status: publish ? "published" : "draft", outcome: "new" } as const;
}

export async function importRoute(
  database: Database,
  actor: Actor,
  drawing: Drawing,
  options: RouteImportOptions,
): Promise<RouteImportResult> {
  const shape = shapeOf(joinLines(drawing.lines, options.lines));

  return withContentLock(database, async (transaction) => {
    const target = findTarget(await selectContent(transaction, "routes").execute(), options, shape);
    const { status, outcome } = target;
    const item = { ...target.item, ...shape };
    const result = { id: item.id, name: item.name, lengthM: item.lengthM, estMinutes: item.estMinutes, outcome };
    if (outcome === "unchanged") return result;

    await saveContent(transaction, "routes", { item, status }, actor.now);
    await recordAudit(transaction, actor, {
      action: "route_imported",
      subject: item.name,
      kind: "routes",
      itemId: item.id,
    });
    return result;
  });
}
