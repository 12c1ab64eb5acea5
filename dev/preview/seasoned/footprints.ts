import { addDays, cityDateOf, instantOfCityDateTime } from "@machiayumi/contract";
import { recordFixes, startRecording, stopRecording } from "@/domain/footprints/recording";
import { pathOf } from "@/domain/map/places";
import type { Session } from "@/domain/session/session";
import { listContent } from "@/storage/content";
import { createFakeClock } from "@/test/fakes/clock";
import { withGpsNoise } from "@/test/gps-noise";
import { fixesAlong } from "@/test/walks";

const PAST_WALKS = [
  { routeId: "r4", daysAgo: 18, time: "13:20", pace: 1.3 },
  { routeId: "r1", daysAgo: 10, time: "09:45", pace: 1.05 },
  { routeId: "r3", daysAgo: 3, time: "16:05", pace: 1.15 },
  { routeId: "r2", daysAgo: 2, time: "07:10", pace: 1.25 },
];

export async function recordPastWalks(session: Session): Promise<void> {
  const routes = await listContent(session.db, "routes");
  const today = cityDateOf(session.clock.now());

  for (const { routeId, daysAgo, time, pace } of PAST_WALKS) {
    const route = routes.find(({ id }) => id === routeId);
    if (!route) continue;
    const startAt = instantOfCityDateTime(`${addDays(today, -daysAgo)}T${time}`);
    const fixes = withGpsNoise(fixesAlong(pathOf(route), { startAt, pace }), daysAgo);
    const backThen = { ...session, clock: createFakeClock(startAt) };

    await startRecording(backThen, "ja");
    backThen.clock.set(fixes.at(-1)?.t ?? startAt);
    await recordFixes(backThen, fixes);
    await stopRecording(backThen);
  }
}
