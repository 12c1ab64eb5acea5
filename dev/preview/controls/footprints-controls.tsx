import { SECOND_MS, textIn, type Route } from "@machiayumi/contract";
import { useEffect, useState } from "react";
import { pathOf } from "@/domain/map/places";
import { fixesAlong } from "@/test/walks";
import { phone } from "../../stand-ins/phone";
import { hurryPhoneClock } from "../../stand-ins/time";
import { Action, Note, Section } from "../kit";
import { useCityContent } from "../use-city-content";

const TICK_MS = 200;
const SECONDS_PER_TICK = 10;

export function FootprintsControls() {
  const shortestFirst = [...useCityContent("routes")].sort((a, b) => a.lengthM - b.lengthM);
  const [walking, setWalking] = useState<Route | null>(null);

  useEffect(() => {
    if (!walking) return;
    const ahead = fixesAlong(pathOf(walking)).filter((_, second) => second % SECONDS_PER_TICK === 0);
    const timer = setInterval(() => {
      const next = ahead.shift();
      if (!next) {
        setWalking(null);
        return;
      }
      hurryPhoneClock(SECONDS_PER_TICK * SECOND_MS);
      phone.location.moveTo(next);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [walking]);

  return (
    <Section title="Walk a route">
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
    </Section>
  );
}
