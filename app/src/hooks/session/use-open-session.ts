import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { QUERY_KEYS } from "@/constants/query-keys";
import { openSession } from "@/domain/session/open-session";
import type { Session } from "@/domain/session/session";
import type { Services } from "@/services";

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

  useEffect(() => {
    // A read that is already under way may have missed the change, so it is cancelled rather than joined.
    const readAgain = (queryKey: unknown[]) =>
      void queries.cancelQueries({ queryKey }).then(() => queries.invalidateQueries({ queryKey }));
    const stopFollowingTables = services.db.onChange((table) => readAgain(QUERY_KEYS.table(table)));
    const stopFollowingReturns = services.foreground.subscribe((isForeground) => {
      if (isForeground) readAgain(QUERY_KEYS.phone());
    });
    return () => {
      stopFollowingTables();
      stopFollowingReturns();
    };
  }, [services, queries]);

  return session;
}
