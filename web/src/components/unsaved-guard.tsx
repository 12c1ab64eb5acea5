import { useTranslation } from "react-i18next";
import { NavigationType, useBeforeUnload, useBlocker } from "react-router";
import { QuestionDialog } from "./confirm";

/** The `state` of a navigation that follows a save or a deletion, and so needs no question. */
export const NOTHING_TO_LOSE = "nothing-to-lose";

export function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();

  return (
    <QuestionDialog
      danger
      title={t("unsaved.title")}
      description={t("unsaved.question")}
      confirmLabel={t("unsaved.discard")}
      cancelLabel={t("unsaved.keep")}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}

/** Asks before the editor leaves the page, signs out or closes the tab. */
export function UnsavedGuard({ when }: { when: boolean }) {
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    // Back and Forward bring an entry's old state with them.
    const followsSave = historyAction !== NavigationType.Pop && nextLocation.state === NOTHING_TO_LOSE;
    return when && !followsSave && nextLocation.pathname !== currentLocation.pathname;
  });

  useBeforeUnload((event) => {
    if (when) event.preventDefault();
  });

  if (blocker.state !== "blocked") return null;
  return <DiscardQuestion onDiscard={() => blocker.proceed()} onKeep={() => blocker.reset()} />;
}
