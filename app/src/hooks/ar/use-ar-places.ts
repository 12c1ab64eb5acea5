import { useState, useSyncExternalStore } from "react";
import { arPlaces, FIX_LIFETIME_MS, isFresh, type ArPlace, type Whereabouts } from "@/domain/ar/gate";
import { useContent } from "@/hooks/content/use-content";
import { usePosition } from "@/hooks/phone/use-position";
import { useSession } from "@/hooks/session/use-session";
import { useStored } from "@/hooks/session/use-stored";
import { listSpotsWithArtwork } from "@/storage/ar";

function useWhereabouts(): Whereabouts | null {
  const { clock } = useSession();
  const liveFix = usePosition();
  // The last fix is kept while the tab is out of view, so that the spots keep their order on return.
  const [lastFix, setLastFix] = useState(liveFix);
  if (liveFix && liveFix !== lastFix) setLastFix(liveFix);

  const fresh = useSyncExternalStore(
    (onExpiry) => clock.after(liveFix ? liveFix.t + FIX_LIFETIME_MS - clock.now() : 0, onExpiry),
    () => liveFix !== null && isFresh(liveFix, clock.now()),
  );
  return lastFix && { ...lastFix, isFresh: fresh };
}

export function useArPlaces(): ArPlace[] | undefined {
  const spots = useStored("content", ["spotsWithArtwork"], listSpotsWithArtwork);
  const assets = useContent("arAssets");
  const me = useWhereabouts();
  return spots && assets && arPlaces(spots, assets, me);
}
