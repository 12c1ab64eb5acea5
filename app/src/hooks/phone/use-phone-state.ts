import { useQuery, type QueryClient } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";

/** Something that the walker can change in the phone's settings. It is read again on each return to the app. */
export function usePhoneState<State>(name: string, read: () => Promise<State>) {
  return useQuery({ queryKey: QUERY_KEYS.phoneState(name), queryFn: () => read() }).data;
}

export async function recheckPhone(queries: QueryClient): Promise<void> {
  const queryKey = QUERY_KEYS.phone();
  // A first read that is still under way may have missed the change, and would otherwise be joined.
  await queries.cancelQueries({ queryKey });
  await queries.invalidateQueries({ queryKey });
}
