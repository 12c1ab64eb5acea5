import type { BulkChange, BulkPreview, BulkRequest } from "@machiayumi/contract/admin/bulk";
import type { ImportedList } from "@machiayumi/contract/admin/imports";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { api, getJson } from "@/api/client";
import { CONTENT_KEY } from "@/api/content";

export function useImportedLists() {
  return useQuery({ queryKey: ["imported-lists"], queryFn: () => getJson<ImportedList[]>("/imports/lists") });
}

/** Counts afresh for each question, and never by itself while the editor is reading it. */
export function useBulkPreview(request: BulkRequest) {
  return useQuery({
    queryKey: ["bulk-preview", request],
    queryFn: () => getJson<BulkPreview>("/bulk/spots", request),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useBulkChange() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (change: BulkChange) => (await api.post<BulkPreview>("/bulk/spots", change)).data,
    meta: { showsOwnError: true },
    // A refusal also means that the list on the screen is out of date.
    onSettled: () => client.invalidateQueries({ queryKey: [...CONTENT_KEY, "spots"] }),
  });
}
