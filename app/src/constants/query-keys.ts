/** Every React Query key. A shorter key matches all the keys that start with it. */
export const QUERY_KEYS = {
  table: (table: string) => ["table", table],
  tableRead: (table: string, read: readonly unknown[]) => ["table", table, ...read],
  phone: () => ["phone"],
  phoneState: (name: string) => ["phone", name],
  rankingFetch: (causes: object) => ["rankingFetch", causes],
};
