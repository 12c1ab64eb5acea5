import { CALL_TIMEOUT_MS } from "@/api/client";
import type { Clock } from "@/services/clock";
import { UnreachableError } from "@/utils/errors";

/** Stops waiting after ten seconds. The work itself carries on. */
export function withDeadline<Result>(clock: Clock, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(CALL_TIMEOUT_MS, () => reject(new UnreachableError("The server is too slow.")));
    void work.then(resolve, reject).finally(cancel);
  });
}
