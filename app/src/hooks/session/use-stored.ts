import { useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { Sql, Table } from "@/services/database";
import type { StoredValue } from "@/storage/stored-values";
import { logFailure, SessionEndedError } from "@/utils/errors";
import { useSession } from "./use-session";

const RETRIES = 2;
const RETRY_DELAY_MS = 100;

/**
 * Reads from SQLite, and again whenever `table` is written. `key` tells this read from the table's others. The result
 * is undefined only for the moment that the first read takes.
 */
export function useStored<Data>(table: Table, key: readonly unknown[], read: (sql: Sql) => Promise<Data>) {
  const { db } = useSession();
  return useQuery({
    queryKey: QUERY_KEYS.tableRead(table, key),
    queryFn: () =>
      read(db).catch((error: unknown) => {
        logFailure(error);
        throw error;
      }),
    staleTime: Infinity,
    retry: (failures, error) => failures < RETRIES && !(error instanceof SessionEndedError),
    retryDelay: RETRY_DELAY_MS,
    // The error screen would discard whatever is being typed, so a screen that has something to show keeps it.
    throwOnError: (error, { state }) => state.data === undefined && !(error instanceof SessionEndedError),
  }).data;
}

export function useStoredValue<Value>(value: StoredValue<Value>) {
  return useStored("stored_values", [value.key], value.get);
}
