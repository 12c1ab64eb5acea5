import { useState } from "react";
import { createCodeGate } from "@/domain/scan/code-gate";
import { readCode } from "@/domain/scan/read-code";
import { usePromptingAction } from "@/hooks/phone/use-permission";
import { useSession } from "@/hooks/session/use-session";

/** Turns the camera's stream of reports into one outcome for each code that is held up to it. */
export function useScanner() {
  const { clock, haptics } = useSession();
  const [gate] = useState(() => createCodeGate(clock));
  const { mutate, reset, data: outcome, variables: lastText = "", isPending: isBusy } = usePromptingAction(readCode);

  function read(text: string) {
    mutate(text, {
      onSuccess: ({ kind }) => {
        // Every other outcome opens over the camera, and holds further codes off until it is dismissed.
        if (kind === "not_app_code") gate.reopen();
        if (kind === "spot") haptics.success();
        else if (kind !== "stamp") haptics.warning();
      },
      onError: gate.reopen,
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
