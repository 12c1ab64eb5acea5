import { useState } from "react";
import { arPlaces, type ArPlace, type Whereabouts } from "@/domain/ar/gate";
import { freshnessOf } from "@/domain/position/freshness";
import { useContent } from "@/hooks/content/use-content";
import { usePosition } from "@/hooks/phone/use-position";
import { useSignal } from "@/hooks/phone/use-signal";
import { useSession } from "@/hooks/session/use-session";
import { useStored } from "@/hooks/session/use-stored";
import { listSpotsWithArtwork } from "@/storage/ar";

function useWhereabouts(): Whereabouts | null {
  const { clock } = useSession();
  const liveFix = usePosition();
  // The last fix is kept while the tab is out of view, so that the spots keep their order on return.
  const [lastFix, setLastFix] = useState(liveFix);
  if (liveFix && liveFix !== lastFix) setLastFix(liveFix);

  const isFresh = useSignal(freshnessOf(liveFix, clock));
  return lastFix && { ...lastFix, isFresh };
}

export function useArPlaces({ canLocate }: { canLocate: boolean }): ArPlace[] | undefined {
  const spots = useStored("content", ["spotsWithArtwork"], listSpotsWithArtwork);
  const assets = useContent("arAssets");
  const me = useWhereabouts();
  return spots && assets && arPlaces(spots, assets, canLocate ? me : null);
}
