import type { CampaignPosters } from "@machiayumi/contract/admin/participation";
import { useQuery } from "@tanstack/react-query";
import { campaignPath } from "@/api/campaigns";
import { getJson } from "@/api/client";

export function useCampaignPosters(id: string) {
  return useQuery({
    queryKey: ["posters", id],
    queryFn: () => getJson<CampaignPosters>(`${campaignPath(id)}/posters`),
  });
}
