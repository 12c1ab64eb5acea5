import { useQueryClient } from "@tanstack/react-query";
import type { Session } from "@/domain/session/session";
import { useAction } from "@/hooks/session/use-action";
import { useSession } from "@/hooks/session/use-session";
import type { PermissionName, PermissionState } from "@/services/permissions";
import { logFailure } from "@/utils/errors";
import { recheckPhone, usePhoneState } from "./use-phone-state";

export function usePermission(name: PermissionName) {
  const { permissions, system } = useSession();
  const permission = permissions[name];
  const state = usePhoneState(name, permission.check);
  const queries = useQueryClient();

  /** Never rejects: a prompt that cannot be shown counts as a refusal. */
  async function request(): Promise<PermissionState> {
    const answer = await permission.request().catch(logFailure);
    await recheckPhone(queries);
    return answer ?? "denied";
  }

  /** Prompts, or opens the phone's settings when the system has stopped asking. */
  async function requestOrOpenSettings(): Promise<void> {
    const refusedAgain = (await request()) === "denied" && state === "denied";
    if (refusedAgain) await system.openSettings();
  }

  return { state, request, requestOrOpenSettings };
}

/** An action that may raise a permission prompt, whose answer other screens then show. */
export function usePromptingAction<Input = void, Result = void>(
  action: (session: Session, input: Input) => Promise<Result>,
) {
  const queries = useQueryClient();
  return useAction((session, input: Input) => action(session, input).finally(() => void recheckPhone(queries)));
}

export function useOpenPhoneSettings(): () => void {
  const { mutate } = useAction(({ system }) => system.openSettings());
  return () => mutate();
}
