import { PAGE_SIZE, type Paged, rowsBefore } from "@machiayumi/contract/admin/paging";
import { type Expression, type SelectQueryBuilder, sql } from "kysely";

/** Runs an ordered query for one page, and counts all its rows. */
export async function pageOf<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  page: number,
): Promise<Paged<Row>> {
  const [rows, { total }] = await Promise.all([
    query.limit(PAGE_SIZE).offset(rowsBefore(page)).execute(),
    query
      .clearSelect()
      .clearOrderBy()
      .select(sql`count(*)`.as("total"))
      .$castTo<{ total: number }>()
      .executeTakeFirstOrThrow(),
  ]);
  return { rows, total };
}

/** True when lower-case `text` holds every word of the search. No character is a wildcard. */
export function holdsEveryWord(text: Expression<unknown>, search: string) {
  const checks = search.split(" ").map((word) => sql`strpos(${text}, lower(${word})) > 0`);
  return sql<boolean>`(${sql.join(checks, sql` and `)})`;
}
