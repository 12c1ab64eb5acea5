import { useQueryClient } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";
import { useAction } from "@/hooks/session/use-action";
import { useSession } from "@/hooks/session/use-session";
import type { PermissionName, PermissionState } from "@/services/permissions";
import { logFailure } from "@/utils/errors";
import { usePhoneState } from "./use-phone-state";

export function usePermission(name: PermissionName) {
  const permission = useSession().permissions[name];
  const queries = useQueryClient();

  /** Never rejects: a prompt that cannot be shown counts as a refusal. */
  async function request(): Promise<PermissionState> {
    const answer = await permission.request().catch(logFailure);
    await queries.invalidateQueries({ queryKey: QUERY_KEYS.phone() });
    return answer ?? "denied";
  }

  return { state: usePhoneState(name, permission.check), request };
}

export function useOpenPhoneSettings(): () => void {
  const { mutate } = useAction(({ system }) => system.openSettings());
  return () => mutate();
}
