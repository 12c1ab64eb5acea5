import { city, MINUTE_MS } from "@machiayumi/contract";
import { createFakeClock } from "@/test/fakes/clock";
import { createEmitter } from "@/utils/signal";
import { FIX_WAIT_MS, waitForFix } from "../wait-for-fix";

function startWaiting() {
  const clock = createFakeClock(0);
  const fixes = createEmitter();
  const report = (accuracyM, ageMs = 0) => fixes.emit({ ...city.centre, accuracyM, t: clock.now() - ageMs });
  return { clock, fixes, report, result: waitForFix({ clock, location: { watch: fixes.subscribe } }) };
}

describe("waiting for a fix", () => {
  it("ends as soon as a sharp one follows a rough one", async () => {
    const { report, result } = startWaiting();

    report(300);
    report(12);

    expect(await result).toMatchObject({ accuracyM: 12 });
  });

  it("settles for the sharpest when none is sharp", async () => {
    const { clock, report, result } = startWaiting();
    [300, 65, 90].forEach((accuracyM) => report(accuracyM));

    clock.advance(FIX_WAIT_MS);

    expect(await result).toMatchObject({ accuracyM: 65 });
  });

  it("never takes a remembered position, however sharp", async () => {
    const { clock, report, result } = startWaiting();
    report(5, MINUTE_MS);

    clock.advance(FIX_WAIT_MS);

    expect(await result).toBeNull();
  });

  it("drops a fix that went stale while the app was suspended", async () => {
    const { clock, report, result } = startWaiting();
    report(65);

    clock.advance(10 * MINUTE_MS);

    expect(await result).toBeNull();
  });

  it("stops watching a phone that reports nothing", async () => {
    const { clock, fixes, result } = startWaiting();

    clock.advance(FIX_WAIT_MS);
    await result;

    expect(fixes.listenerCount()).toBe(0);
  });
});
