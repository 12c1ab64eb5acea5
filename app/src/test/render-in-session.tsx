import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { followTables } from "@/hooks/session/follow-tables";
import { SessionContext } from "@/hooks/session/use-session";
import { onboard, type TestPhone } from "./test-phone";

/** Runs a hook for an onboarded walker, with no screen around it. */
export async function renderInSession<Result>(phone: TestPhone, hook: () => Result) {
  const session = await onboard(phone);
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  followTables(phone.db, queries);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={queries}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
  const { result } = await renderHook(hook, { wrapper });
  return { result, queries };
}
