import type { ContactMatch } from "@machiayumi/contract/admin/participation";
import { sql } from "kysely";

interface MatchingEntry {
  entryId: string;
  matches: ContactMatch[];
  /** The same for entries that match each other, so that sorting by it brings them together. */
  lowestReceipt: string;
}

const CONTACT_FIELDS: ContactMatch["field"][] = ["phone", "email", "address"];

function entriesSharing(field: ContactMatch["field"], campaignId: string) {
  const key = sql.ref(`${field}Key`);

  return sql`
    select unnest(array_agg(id)) as entry_id, unnest(array_agg(receipt)) as own, ${sql.lit(field)} as field,
           count(*) as entry_count, min(receipt) as lowest, max(receipt) as highest
    from entries where campaign_id = ${campaignId} and ${key} is not null
    group by ${key} having count(*) > 1
  `;
}

/** A table of the campaign's entries that share a contact detail with another. */
export function matchingEntries(campaignId: string) {
  const shared = CONTACT_FIELDS.map((field) => entriesSharing(field, campaignId));
  return sql<MatchingEntry>`(
    select entry_id, min(lowest) as lowest_receipt, json_agg(json_build_object(
      'field', field,
      'entryCount', entry_count,
      'receipt', case when own = lowest then highest else lowest end
    ) order by field) as matches
    from (${sql.join(shared, sql` union all `)}) as shared
    group by entry_id
  )`.as("matching");
}
