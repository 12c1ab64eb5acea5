import type { ContentKind } from "@machiayumi/contract";
import type { ContentQuery, ContentRecord } from "@machiayumi/contract/admin/content";
import type { Paged } from "@machiayumi/contract/admin/paging";
import { keepPreviousData, queryOptions } from "@tanstack/react-query";
import { getJson } from "./client";

export const CONTENT_KEY = ["content"];

export function contentListQuery<Kind extends ContentKind>(kind: Kind, query: Partial<ContentQuery>) {
  return queryOptions({
    queryKey: [...CONTENT_KEY, kind, "list", query],
    queryFn: () => getJson<Paged<ContentRecord<Kind>>>(`/content/${kind}`, query),
    placeholderData: keepPreviousData,
  });
}

export function contentQuery<Kind extends ContentKind>(kind: Kind, id: string) {
  return queryOptions({
    queryKey: [...CONTENT_KEY, kind, "item", id],
    queryFn: () => getJson<ContentRecord<Kind>>(`/content/${kind}/${encodeURIComponent(id)}`),
  });
}
