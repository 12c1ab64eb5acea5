import type { SpotCategory } from "@machiayumi/contract";
import type { ImportedList } from "@machiayumi/contract/admin/imports";
import { sql } from "kysely";
import type { Database } from "../../database/database.ts";
import type { Listing } from "./read-spot-list.ts";

export interface ListSource {
  fileName: string;
  category: SpotCategory;
  headerHash: string;
}

export interface ListEntry {
  spotId: string;
  row: number;
  listing: Listing & { category: SpotCategory };
}

export interface StoredList extends ListSource {
  id: number;
  importedAt: Date;
  entries: ListEntry[];
}

/** The lists that still have a spot, latest first. */
export async function loadLists(database: Database): Promise<StoredList[]> {
  const lists = await database
    .selectFrom("importLists")
    .selectAll()
    .orderBy("importedAt", "desc")
    .orderBy("id", "desc")
    .execute();
  const entries = await database
    .selectFrom("importListings")
    .select(["listId", "spotId", "row", "listing"])
    .orderBy("row")
    .orderBy("spotId")
    .execute();
  const entriesByList = Map.groupBy(entries, ({ listId }) => listId);
  return lists
    .map((list) => ({ ...list, entries: entriesByList.get(list.id) ?? [] }))
    .filter((list) => list.entries.length > 0);
}

/** The same lists as editors choose among them, without their entries. */
export async function summariseLists(database: Database): Promise<ImportedList[]> {
  const lists = await database
    .selectFrom("importLists")
    .innerJoin("importListings", "listId", "id")
    .select(({ fn }) => ["id", "fileName", "importedAt", fn.countAll<number>().as("spotCount")])
    .groupBy("id")
    .orderBy("importedAt", "desc")
    .orderBy("id", "desc")
    .execute();
  return lists.map((list) => ({ ...list, importedAt: list.importedAt.toISOString() }));
}

/** Creates the list when it has no id. Entries that are not given stay as they are. */
export async function saveList(
  database: Database,
  { id, entries, ...list }: Omit<StoredList, "id"> & { id?: number },
): Promise<void> {
  const write =
    id === undefined
      ? database.insertInto("importLists").values(list).returning("id")
      : database.updateTable("importLists").set(list).where("id", "=", id).returning("id");
  const saved = await write.executeTakeFirstOrThrow();

  await sql`
    insert into import_listings (spot_id, list_id, row, listing)
    select "spotId", ${saved.id}, row, listing
    from jsonb_to_recordset(${JSON.stringify(entries)}) as given ("spotId" text, row integer, listing jsonb)
    on conflict (spot_id) do update set row = excluded.row, listing = excluded.listing
  `.execute(database);
}
