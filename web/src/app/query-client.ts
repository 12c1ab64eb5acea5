import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { toast } from "sonner";
import { problemMessage, serverProblem } from "@/api/problems";
import { isSignedOut, markSessionExpired } from "@/api/session";

declare module "@tanstack/react-query" {
  interface Register {
    /** A failed change raises a toast, unless its screen says that it shows the error itself. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // "always": without a connection a call fails and says so, where the default would wait in silence.
    queries: { networkMode: "always", retry: (failures, error) => failures < 1 && !serverProblem(error) },
    mutations: { networkMode: "always" },
  },
  queryCache: new QueryCache({
    onError(error) {
      if (isSignedOut(error)) markSessionExpired(queryClient);
    },
  }),
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (isSignedOut(error)) markSessionExpired(queryClient);
      if (!mutation.meta?.showsOwnError) toast.error(problemMessage(error));
    },
  }),
});
