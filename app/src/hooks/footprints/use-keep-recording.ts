import { useSetAtom } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { toastAtom } from "@/atoms/toast";
import { alignTracker, checkTimeLimit, lostBatchesOf, recordFixes } from "@/domain/footprints/recording";
import { deadlineOf } from "@/domain/footprints/store-walk";
import { useLanguage } from "@/hooks/display/use-language";
import { useSignal } from "@/hooks/phone/use-signal";
import { useSession } from "@/hooks/session/use-session";
import { logFailure } from "@/utils/errors";
import { useAccess } from "./use-access";
import { useRecording } from "./use-walks";

/** The open app's share of recording a walk. Mounted once. */
export function useKeepRecording(): void {
  const { t } = useTranslation();
  const session = useSession();
  const isForeground = useSignal(session.foreground);
  const recording = useRecording();
  const access = useAccess();
  const language = useLanguage();
  const showToast = useSetAtom(toastAtom);
  const warnWalker = useEffectEvent(() => showToast(t("footprints.interrupted")));
  const report = useEffectEvent((error: unknown) => {
    logFailure(error);
    warnWalker();
  });

  useEffect(() => lostBatchesOf(session.tracker).subscribe(warnWalker), [session]);

  // On launch and on each return, the walk is resumed or finished.
  useEffect(() => {
    if (isForeground && access) alignTracker(session, language).catch(report);
  }, [session, isForeground, access, language]);

  useEffect(() => {
    if (!isForeground || !recording || access !== "whileOpen") return;
    return session.location.watch((fix) => void recordFixes(session, [fix]).catch(report));
  }, [session, isForeground, recording, access]);

  // Every fix checks the limit too, but indoors there may be none.
  useEffect(() => {
    if (!isForeground || !recording) return;
    const { clock } = session;
    return clock.after(deadlineOf(recording) - clock.now(), () => void checkTimeLimit(session).catch(report));
  }, [session, isForeground, recording]);
}
