import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { QUERY_KEYS } from "@/constants/query-keys";
import { createCodeGate } from "@/domain/scan/code-gate";
import { readCode } from "@/domain/scan/read-code";
import { useAction } from "@/hooks/session/use-action";
import { useSession } from "@/hooks/session/use-session";

/** Turns the camera's stream of reports into one outcome for each code that is held up to it. */
export function useScanner() {
  const { clock, haptics } = useSession();
  const queries = useQueryClient();
  const [gate] = useState(() => createCodeGate(clock));
  const { mutate, reset, data: outcome, variables: lastText = "", isPending: isBusy } = useAction(readCode);

  function read(text: string) {
    mutate(text, {
      onSuccess: ({ kind }) => {
        // Every other outcome opens over the camera, and holds further codes off until it is dismissed.
        if (kind === "not_app_code") gate.reopen();
        if (kind === "spot") haptics.success();
        else if (kind !== "stamp") haptics.warning();
      },
      onError: gate.reopen,
      // A check-in may have asked for location, and other screens show distances once it is allowed.
      onSettled: () => void queries.invalidateQueries({ queryKey: QUERY_KEYS.phone() }),
    });
  }

  function onCode(text: string) {
    if (gate.admits(text)) read(text);
  }

  function dismiss() {
    gate.reopen();
    reset();
  }

  return { outcome, isBusy, onCode, dismiss, retry: () => read(lastText) };
}
