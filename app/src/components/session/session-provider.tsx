import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { Provider as AtomProvider } from "jotai";
import { useState, type ReactNode } from "react";
import { useStoredWalker, WalkerContext } from "@/hooks/profile/use-profile";
import { useOpenSession } from "@/hooks/session/use-open-session";
import { SessionContext } from "@/hooks/session/use-session";
import type { Services } from "@/services";

interface Props {
  services: Services;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // Queries read SQLite, so they never wait for a connection. The sync has its own retries.
  const always = { networkMode: "always", retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...always, gcTime: Infinity },
      // Short, since one holds an entrant's details. Not 0, at which a running one is polled without a pause.
      mutations: { ...always, gcTime: 200 },
    },
  });
}

function WithWalker({ children }: { children: ReactNode }) {
  const walker = useStoredWalker();
  return walker && <WalkerContext value={walker}>{children}</WalkerContext>;
}

function WithSession({ services, children }: Props) {
  const session = useOpenSession(services);
  return session && <SessionContext value={session}>{children}</SessionContext>;
}

/** Holds all that is known about one walker, and shows its children once that has been read from the phone. */
export function SessionProvider({ services, children }: Props) {
  const [queries] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queries}>
      <AtomProvider>
        <WithSession services={services}>
          <WithWalker>{children}</WithWalker>
        </WithSession>
      </AtomProvider>
    </QueryClientProvider>
  );
}
