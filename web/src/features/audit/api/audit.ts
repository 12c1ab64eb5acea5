import type { AuditLine, AuditQuery } from "@machiayumi/contract/admin/audit";
import type { Paged } from "@machiayumi/contract/admin/paging";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getJson } from "@/api/client";

export function useAuditLines(query: AuditQuery) {
  return useQuery({
    queryKey: ["audit", query],
    queryFn: () => getJson<Paged<AuditLine>>("/audit", query),
    placeholderData: keepPreviousData,
  });
}
