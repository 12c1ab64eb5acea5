import { recordInBackground } from "@/domain/footprints/recording";
import { createTestPhone } from "./test-phone";
import { fixesAlong, northOfCentre } from "./walks";

/** A test phone whose app has loaded as the entry point loads it, with the background task in place. */
export function createWalkingPhone() {
  const phone = createTestPhone();
  recordInBackground(phone);

  /** Strolls between two places, given in metres north of the centre, and waits until the fixes are stored. */
  async function stroll(fromM: number, toM: number): Promise<void> {
    for (const fix of fixesAlong([northOfCentre(fromM), northOfCentre(toM)], { startAt: phone.clock.now() })) {
      phone.clock.set(fix.t);
      phone.location.moveTo(fix);
    }
    await phone.db.read("SELECT 1");
  }

  return { ...phone, stroll };
}
