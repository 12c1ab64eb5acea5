import { SECOND_MS } from "@machiayumi/contract";
import { logFailure } from "@/utils/errors";
import { devHttp } from "./network";
import { memory, phone } from "./phone";

const offsetMs = memory("clockOffsetMs", 0);
const phoneAheadMs = memory("phoneAheadMs", 0);

const catchUp = () => phone.clock.set(Date.now() + offsetMs.get() + phoneAheadMs.get());
phoneAheadMs.subscribe(catchUp);

// The server refuses steps from its future, so its clock moves too.
async function moveServerClock(to: number): Promise<void> {
  await devHttp.put("/dev/clock", { offsetMs: Math.round(to) });
}

async function setOffset(to: number): Promise<void> {
  if (to !== offsetMs.get()) await moveServerClock(to);
  offsetMs.set(to);
  catchUp();
}

export const skipTime = (ms: number) => setOffset(offsetMs.get() + ms);
export const returnToRealTime = () => setOffset(0);

/** Moves the phone's clock alone, so that a walk can be played fast. */
export const hurryPhoneClock = (ms: number) => phoneAheadMs.set(phoneAheadMs.get() + ms);

/** Lets the fake phone's clock run, and its position come in once a second. */
export function startTime(): void {
  catchUp();
  if (offsetMs.get() !== 0) moveServerClock(offsetMs.get()).catch(logFailure);
  setInterval(catchUp, 100);
  setInterval(() => phone.location.moveTo(phone.location.position.get()), SECOND_MS);
}
