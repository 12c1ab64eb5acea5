import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { openSession } from "@/domain/session/open-session";
import type { Session } from "@/domain/session/session";
import { recheckPhone } from "@/hooks/phone/use-phone-state";
import type { Services } from "@/services";
import { followTables } from "./follow-tables";

/** Null until the session is open. From then on, queries follow the database and the phone's settings. */
export function useOpenSession(services: Services): Session | null {
  const [session, setSession] = useState<Session | null>(null);
  const { showBoundary } = useErrorBoundary();
  const queries = useQueryClient();

  useEffect(() => {
    const opening = openSession(services);
    opening.then(setSession, showBoundary);
    return () =>
      void opening.then(
        (opened) => opened.end(),
        () => undefined,
      );
  }, [services, showBoundary]);

  useEffect(() => followTables(services.db, queries), [services, queries]);

  useEffect(
    () =>
      services.foreground.subscribe((isForeground) => {
        if (isForeground) void recheckPhone(queries);
      }),
    [services, queries],
  );

  return session;
}
