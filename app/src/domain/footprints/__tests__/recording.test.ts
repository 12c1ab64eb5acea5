import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@machiayumi/contract";
import { deleteWalker } from "@/domain/session/delete-walker";
import { openSession } from "@/domain/session/open-session";
import { readStretches } from "@/storage/walk-points";
import { deleteWalk, findRecording, listWalks, readOutline } from "@/storage/walks";
import { at, onboard, TODAY } from "@/test/test-phone";
import { createWalkingPhone } from "@/test/walking-phone";
import { fixesAlong, northOfCentre } from "@/test/walks";
import { alignTracker, startRecording, stopRecording } from "../recording";
import { finishWalk } from "../store-walk";

const START = at(`${TODAY}T09:00`);

const fixAt = (northM, sinceStartMs) => ({ ...northOfCentre(northM), t: START + sinceStartMs, accuracyM: 8 });

async function recordingPhone() {
  const phone = createWalkingPhone();
  await startRecording(phone, "en");
  return phone;
}

describe("delivered fixes", () => {
  const [a, b, c] = [fixAt(0, 0), fixAt(50, 40_000), fixAt(100, 80_000)];

  test.each([
    ["one at a time", [[a], [b], [a], [c], [b]]],
    ["in one batch", [[c, b, a, b, a]]],
  ])("repeated and stale fixes add nothing when they come %s", async (_, batches) => {
    const phone = await recordingPhone();

    for (const batch of batches) await phone.tracker.deliver(batch);

    const walk = await stopRecording(phone);
    expect(walk.distanceM).toBe(100);
    expect((await readStretches(phone.db, walk.id)).flat()).toHaveLength(3);
  });

  test("a cached fix from before the start is dropped", async () => {
    const phone = await recordingPhone();

    await phone.tracker.deliver([fixAt(-80, -MINUTE_MS), a, b]);

    expect(await stopRecording(phone)).toMatchObject({ distanceM: 50 });
  });

  test("a fix stamped an hour ahead does not shut out the true ones", async () => {
    const phone = await recordingPhone();

    await phone.tracker.deliver([fixAt(0, HOUR_MS)]);
    await phone.stroll(0, 100);

    expect(await stopRecording(phone)).toMatchObject({ distanceM: 100 });
  });

  test("a batch that cannot be written is made up for by the next", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const phone = await recordingPhone();
    await phone.tracker.deliver([a]);
    await phone.db.read("CREATE TRIGGER full BEFORE INSERT ON walk_filters BEGIN SELECT RAISE(FAIL, 'full'); END");
    await phone.tracker.deliver([b]);
    await phone.db.read("DROP TRIGGER full");

    await phone.tracker.deliver([c]);

    expect(await stopRecording(phone)).toMatchObject({ distanceM: 100 });
  });
});

describe("stopping", () => {
  test("the walk is saved, the switch off and the tracker stopped before anything else can happen", async () => {
    const phone = await recordingPhone();
    await phone.stroll(0, 400);

    await stopRecording(phone);

    expect(await listWalks(phone.db)).toMatchObject([{ distanceM: 400, endedAt: START + 320_000 }]);
    expect(await findRecording(phone.db)).toBeNull();
    expect(phone.tracker.isRunning()).toBe(false);
  });

  test("a tracker that outlived its walk is stopped by its next fix", async () => {
    const phone = await recordingPhone();
    await finishWalk(phone);

    await phone.tracker.deliver([fixAt(0, 0)]);

    expect(phone.tracker.isRunning()).toBe(false);
  });

  test("a walk that never had a position is not kept", async () => {
    const phone = await recordingPhone();

    await stopRecording(phone);

    expect(await listWalks(phone.db)).toEqual([]);
  });

  test("a clock that was set back does not end a walk before its last point", async () => {
    const phone = await recordingPhone();
    await phone.stroll(0, 100);
    phone.clock.set(START - DAY_MS);

    expect(await stopRecording(phone)).toMatchObject({ endedAt: START + 80_000 });
  });

  test("a long walk's outline is short and keeps its end", async () => {
    const phone = await recordingPhone();
    phone.clock.advance(2 * HOUR_MS);
    await phone.tracker.deliver(fixesAlong([northOfCentre(0), northOfCentre(5000)], { startAt: START }));

    const [outline] = await readOutline(phone.db, (await stopRecording(phone)).id);

    expect(outline.length).toBeLessThanOrEqual(101);
    expect(outline.at(-1).lat).toBeCloseTo(northOfCentre(5000).lat, 6);
  });
});

describe("the six-hour limit", () => {
  test("a batch that crosses it ends the walk there and stops the tracker", async () => {
    const phone = await recordingPhone();
    const limit = 6 * HOUR_MS;
    phone.clock.advance(limit + MINUTE_MS);

    await phone.tracker.deliver([fixAt(0, limit - MINUTE_MS), fixAt(70, limit), fixAt(140, limit + MINUTE_MS)]);

    expect(await listWalks(phone.db)).toMatchObject([{ distanceM: 70, endedAt: START + limit, reachedLimit: true }]);
    expect(phone.tracker.isRunning()).toBe(false);
  });

  test("an app killed at 600 m and opened 7 hours later has one walk that ends at its last point", async () => {
    const phone = await recordingPhone();
    await phone.stroll(0, 600);
    phone.clock.advance(7 * HOUR_MS);

    await alignTracker(phone, "en");

    expect(await listWalks(phone.db)).toMatchObject([{ distanceM: 600, endedAt: START + 480 * SECOND_MS }]);
  });

  test("an app opened again within the limit carries on with the same walk", async () => {
    const phone = await recordingPhone();
    await phone.stroll(0, 100);
    await phone.tracker.stop();
    phone.clock.advance(HOUR_MS);

    await alignTracker(phone, "en");
    await phone.stroll(100, 200);

    expect(await stopRecording(phone)).toMatchObject({ startedAt: START, distanceM: 200 });
  });
});

describe("deleting", () => {
  const positionsLeft = ({ db }) => db.read("SELECT walk_id FROM walk_points UNION SELECT walk_id FROM walk_filters");

  test("a deleted walk leaves no position behind", async () => {
    const phone = await recordingPhone();
    await phone.stroll(0, 50);

    await deleteWalk(phone.db, (await stopRecording(phone)).id);

    expect(await positionsLeft(phone)).toEqual([]);
  });

  test("Delete my data stops the tracker and clears the walk under way", async () => {
    const phone = await recordingPhone();
    await phone.stroll(0, 50);

    await deleteWalker(await onboard(phone));
    await openSession(phone);

    expect(phone.tracker.isRunning()).toBe(false);
    expect(await positionsLeft(phone)).toEqual([]);
  });
});
