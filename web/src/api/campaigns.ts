import type { Paged } from "@machiayumi/contract/admin/paging";
import type { CampaignSummary } from "@machiayumi/contract/admin/participation";
import { keepPreviousData, queryOptions } from "@tanstack/react-query";
import { getJson } from "./client";

export function campaignPath(id: string): string {
  return `/campaigns/${encodeURIComponent(id)}`;
}

export function campaignSummariesQuery(page: number) {
  return queryOptions({
    queryKey: ["campaignSummaries", page],
    queryFn: () => getJson<Paged<CampaignSummary>>("/campaigns", { page }),
    placeholderData: keepPreviousData,
  });
}
