import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { toastAtom } from "@/atoms/toast";
import type { Session } from "@/domain/session/session";
import { logFailure, UnreachableError } from "@/utils/errors";
import { useSession } from "./use-session";

/** Something that the walker asked for. If it fails, they are told. */
export function useAction<Input = void, Result = void>(action: (session: Session, input: Input) => Promise<Result>) {
  const session = useSession();
  const showToast = useSetAtom(toastAtom);
  const { t } = useTranslation();

  return useMutation({
    mutationFn: (input: Input) => action(session, input),
    onError: (error) => {
      logFailure(error);
      showToast(t(error instanceof UnreachableError ? "common.offline" : "common.failed"));
    },
  });
}
