import { SECOND_MS, textIn, type Route } from "@machiayumi/contract";
import { useEffect, useState } from "react";
import { pathOf } from "@/domain/map/places";
import { fixesAlong } from "@/test/walks";
import { phone } from "../../stand-ins/phone";
import { services } from "../../stand-ins/services";
import { hurryPhoneClock } from "../../stand-ins/time";
import { Action, Fold, Note } from "../kit";
import { useCityContent } from "../use-city-content";

const TICK_MS = 200;
const SECONDS_PER_TICK = 15;

async function walkAlong(route: Route, stopped: AbortSignal): Promise<void> {
  const places = fixesAlong(pathOf(route)).filter(
    (_, second, all) => second % SECONDS_PER_TICK === 0 || second === all.length - 1,
  );
  for (const place of places) {
    if (stopped.aborted) return;
    hurryPhoneClock(SECONDS_PER_TICK * SECOND_MS);
    phone.location.moveTo(place);
    // Waits for the fix to be stored, so that the screen keeps up on a slow computer.
    await services.db.read("SELECT 1");
    await new Promise((resolve) => setTimeout(resolve, TICK_MS));
  }
}

export function FootprintsControls() {
  const shortestFirst = [...useCityContent("routes")].sort((a, b) => a.lengthM - b.lengthM);
  const [walking, setWalking] = useState<Route | null>(null);

  useEffect(() => {
    if (!walking) return;
    const walk = new AbortController();
    void walkAlong(walking, walk.signal).then(() => {
      if (!walk.signal.aborted) setWalking(null);
    });
    return () => walk.abort();
  }, [walking]);

  return (
    <Fold title="Footprints" summary="Walk along a route">
      {shortestFirst.map((route) => (
        <Action
          key={route.id}
          label={textIn("en", route, "name")}
          active={route.id === walking?.id}
          onPress={() => setWalking(route.id === walking?.id ? null : route)}
        />
      ))}
      <Note>
        Turn footprints on first. The phone goes at a walker's pace while its own clock runs fast. Press again to stop.
      </Note>
    </Fold>
  );
}
