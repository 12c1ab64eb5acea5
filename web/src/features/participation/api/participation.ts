import type { DrawRequest, DrawResult } from "@machiayumi/contract/admin/draws";
import type { Paged } from "@machiayumi/contract/admin/paging";
import type {
  Entry,
  EntryQuery,
  Participation,
  ReviewedEntry,
  StepParticipation,
} from "@machiayumi/contract/admin/participation";
import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { toast } from "sonner";
import { campaignPath } from "@/api/campaigns";
import { api, getJson } from "@/api/client";

const keyOf = (campaignId: string) => ["participation", campaignId];

function useCampaignData<Reply>(campaignId: string, part: string, query?: object) {
  return useQuery({
    queryKey: [...keyOf(campaignId), part, query],
    queryFn: () => getJson<Reply>(campaignPath(campaignId) + part, query),
    placeholderData: keepPreviousData,
  });
}

export const useParticipation = (id: string) => useCampaignData<Participation>(id, "");
export const useEntries = (id: string, query: EntryQuery) =>
  useCampaignData<Paged<ReviewedEntry>>(id, "/entries", query);
export const useDrawResult = (id: string, page: number) => useCampaignData<DrawResult>(id, "/draw", { page });

/** Under a key of its own, since it is the slowest figure and nothing done on this page changes it. */
export function useStepParticipation(id: string) {
  return useQuery({
    queryKey: ["stepParticipation", id],
    queryFn: () => getJson<StepParticipation>(`${campaignPath(id)}/steps`),
    refetchOnWindowFocus: false,
  });
}

export function useSetAside(campaignId: string, { id, receipt }: Entry) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (isSetAside: boolean) => api.put(`${campaignPath(campaignId)}/entries/${id}`, { isSetAside }),
    onSuccess: (_reply, isSetAside) =>
      toast.success(t(`participation.${isSetAside ? "setAside" : "putBack"}.done`, { receipt })),
    onSettled: () => client.invalidateQueries({ queryKey: keyOf(campaignId) }),
  });
}

export function useHoldDraw(campaignId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request: DrawRequest) => api.post(`${campaignPath(campaignId)}/draw`, request),
    onSuccess: () => toast.success(t("participation.draw.done")),
    onSettled: () => client.invalidateQueries({ queryKey: keyOf(campaignId) }),
  });
}
