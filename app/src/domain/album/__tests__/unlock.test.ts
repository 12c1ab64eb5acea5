import { DAY_MS } from "@machiayumi/contract";
import * as fc from "fast-check";
import { keepPictures } from "@/domain/content/keep-pictures";
import { syncEverything } from "@/domain/sync/sync";
import { listUnlockedPhotos } from "@/storage/unlocked-photos";
import { aMilestone } from "@/test/examples";
import { createTestPhone, onboard } from "@/test/test-phone";

async function install() {
  const phone = createTestPhone();
  phone.server.publish("milestones", aMilestone({ id: "m1", thresholdSteps: 10_000 }));
  const session = await onboard(phone);
  async function unlocked() {
    await syncEverything(session);
    return listUnlockedPhotos(phone.db);
  }
  return { phone, session, unlocked };
}

test("a photo is unlocked exactly when the days add up to its threshold", async () => {
  const days = fc.array(fc.constantFrom(1, 2499, 2500, 5000), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(days, async (counts) => {
      const { phone, unlocked } = await install();
      for (const steps of counts) phone.walk(steps, DAY_MS);
      const total = counts.reduce((sum, steps) => sum + steps, 0);
      expect(await unlocked()).toHaveLength(total >= 10_000 ? 1 : 0);
    }),
    { numRuns: 30, examples: [[[10_000]], [[9999]]] },
  );
});

test("its date is the day that the threshold was passed, not the day that the app was opened", async () => {
  const { phone, unlocked } = await install();
  for (const steps of [6000, 6000, 6000]) phone.walk(steps, DAY_MS);
  expect(await unlocked()).toMatchObject([{ reachedOn: "2027-03-11" }]);
});

test.each([
  ["raises its threshold", (server) => server.publish("milestones", aMilestone({ thresholdSteps: 90_000 }))],
  ["withdraws it", (server) => server.withdraw("milestones", "m1")],
])("it stays unlocked when the city %s", async (_name, change) => {
  const { phone, unlocked } = await install();
  phone.walk(10_000);
  await unlocked();
  change(phone.server);
  expect(await unlocked()).toMatchObject([{ milestone: { id: "m1", titleEn: "Cape lighthouse" } }]);
});

test("it takes the city's corrected caption", async () => {
  const { phone, unlocked } = await install();
  phone.walk(10_000);
  await unlocked();
  phone.server.publish("milestones", aMilestone({ caption: "訂正" }));
  expect(await unlocked()).toMatchObject([{ milestone: { caption: "訂正" } }]);
});

test("its picture is on the phone before it is unlocked", async () => {
  const { phone, session, unlocked } = await install();
  await unlocked();
  await keepPictures(session);
  expect([...phone.pictures.kept]).toEqual(["https://city.test/images/lighthouse.webp"]);
});
