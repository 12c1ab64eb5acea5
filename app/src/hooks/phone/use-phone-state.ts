import { useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";

/** Something that the walker can change in the phone's settings. It is read again on each return to the app. */
export function usePhoneState<State>(name: string, read: () => Promise<State>) {
  return useQuery({ queryKey: QUERY_KEYS.phoneState(name), queryFn: () => read() }).data;
}
