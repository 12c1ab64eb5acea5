import { createContext, use } from "react";
import type { Session } from "@/domain/session/session";

export const SessionContext = createContext<Session | null>(null);

/** Starts the app over, with a new session and nothing left in memory. */
export const RestartContext = createContext<() => void>(() => undefined);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession needs an open session above it.");
  return session;
}
