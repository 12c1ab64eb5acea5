import type { QueryClient } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { Database, Table } from "@/services/database";
import { oneAtATime } from "@/utils/one-at-a-time";
import type { Unsubscribe } from "@/utils/signal";

/** Runs a table's reads again after it is written. Writes that come during a read share the next one. */
export function followTables(db: Database, queries: QueryClient): Unsubscribe {
  const written = new Set<Table>();

  async function readAgain(table: Table) {
    const queryKey = QUERY_KEYS.table(table);
    // A read under way may have missed the write. It is left to finish: under a stream of writes none ever would if
    // each cancelled it.
    const underWay = queries.getQueryCache().findAll({ queryKey, fetchStatus: "fetching" });
    await Promise.allSettled(underWay.flatMap(({ promise }) => promise ?? []));
    await queries.invalidateQueries({ queryKey });
  }

  const catchUp = oneAtATime(async () => {
    const tables = [...written];
    written.clear();
    await Promise.all(tables.map(readAgain));
  });

  return db.onChange((table) => {
    written.add(table);
    void catchUp(queries);
  });
}
