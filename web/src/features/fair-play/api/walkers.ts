import type { WalkerDecision, WalkerQuery, WalkerReview } from "@machiayumi/contract/admin/fair-play";
import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { toast } from "sonner";
import { api, getJson } from "@/api/client";

export function useWalkerReview(query: WalkerQuery) {
  return useQuery({
    queryKey: ["walkers", query],
    queryFn: () => getJson<WalkerReview>("/walkers", query),
    placeholderData: keepPreviousData,
  });
}

export function useDecideOn(walkerId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (decision: WalkerDecision) => api.post<{ nickname: string }>(`/walkers/${walkerId}/${decision}`),
    onSuccess: ({ data }, decision) => toast.success(t(`fairPlay.decisions.${decision}.done`, data)),
    onSettled: () => client.invalidateQueries({ queryKey: ["walkers"] }),
  });
}
