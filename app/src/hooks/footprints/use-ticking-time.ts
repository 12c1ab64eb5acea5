import { SECOND_MS } from "@machiayumi/contract";
import { useEffect, useState } from "react";
import { useSession } from "@/hooks/session/use-session";

/** The time, renewed on each whole second. */
export function useTickingTime(): number {
  const { clock } = useSession();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const nextSecond = now - (now % SECOND_MS) + SECOND_MS;
    return clock.after(nextSecond - clock.now(), () => setNow(Math.max(nextSecond, clock.now())));
  }, [clock, now]);
  return now;
}
