import type { ContentKind } from "@machiayumi/contract";
import type { ContentChange, ContentRecord } from "@machiayumi/contract/admin/content";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useId } from "react";
import { api } from "@/api/client";
import { CONTENT_KEY, contentQuery } from "@/api/content";

/** Reads the item once for this component. A cached copy could be out of date before the editing began. */
export function useLatestRecord(kind: ContentKind, id: string) {
  const reader = useId();
  return useQuery({
    ...contentQuery(kind, id),
    queryKey: ["editing", kind, id, reader],
    staleTime: ({ state }) => (state.data ? "static" : 0),
    gcTime: 0,
  });
}

function useContentMutation<Change, Result>(kind: ContentKind, mutationFn: (change: Change) => Promise<Result>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { showsOwnError: true },
    onSuccess: () => client.removeQueries({ queryKey: [...CONTENT_KEY, kind] }),
  });
}

export function useSaveContent(kind: ContentKind) {
  return useContentMutation(kind, async (change: ContentChange) => {
    return (await api.post<ContentRecord>(`/content/${kind}`, change)).data;
  });
}

export function useDeleteDraft(kind: ContentKind) {
  return useContentMutation(kind, ({ item, version }: ContentRecord) =>
    api.delete(`/content/${kind}/${item.id}`, { params: { version } }),
  );
}

async function uploadPicture(file: File): Promise<string> {
  const headers = { "content-type": "application/octet-stream" };
  return (await api.post<{ path: string }>("/images", file, { headers })).data.path;
}

export function useUploadPicture() {
  return useMutation({ mutationFn: uploadPicture, meta: { showsOwnError: true } });
}
