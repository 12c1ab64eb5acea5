import { useIsMutating } from "@tanstack/react-query";
import { EyeOff, Send, Trash2 } from "lucide-react";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { ConfirmButton, QuestionDialog } from "@/components/confirm";
import { useFormat } from "@/hooks/use-format";
import type { ItemEditing } from "../../hooks/use-item-editor";
import { Refusal } from "./refusal";

export function ActionBar({ editing }: { editing: ItemEditing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, form, saved, error } = editing;
  const { isDirty, errors } = useFormState();
  // A picture that is still uploading counts too, so that nothing is saved without it.
  const busy = useIsMutating() > 0;
  const [askingToPublish, setAskingToPublish] = useState(false);
  const isOut = saved?.status === "published" || saved?.status === "scheduled";

  const askToPublish = () => void form.handleSubmit(() => setAskingToPublish(true))();
  const saveUnpublished = () => void form.handleSubmit((item) => editing.save(item, { published: false }))();

  function publish() {
    setAskingToPublish(false);
    void form.handleSubmit((item) => editing.save(item, { published: true }))();
  }

  return (
    <div className="bottom-0 z-20 flex flex-col gap-3 rounded-lg border border-sunken bg-panel p-3 shadow-[0_0_1rem] shadow-black/15 sm:sticky">
      {Object.keys(errors).length > 0 && <Callout tone="danger">{t("content.editor.invalid")}</Callout>}
      {error && <Refusal error={error} />}
      <div className="flex flex-wrap items-center justify-end gap-2 max-sm:*:grow">
        <p className="grow px-2 text-sm text-quiet max-sm:basis-full">
          {isDirty ? (
            <span className="font-bold text-accent">{t("content.editor.unsaved")}</span>
          ) : (
            saved && t("content.editor.savedAt", { time: format.dateTime(saved.updatedAt) })
          )}
        </p>
        {saved?.status === "draft" && (
          <TakeAwayButton action="delete" busy={busy} onConfirm={() => editing.deleteDraft(saved)} />
        )}
        {isOut ? (
          <TakeAwayButton action="withdraw" busy={busy} onConfirm={saveUnpublished} />
        ) : (
          <Button busy={busy} onClick={saveUnpublished}>
            {saved?.status === "withdrawn" ? t("content.editor.saveHidden") : t("content.editor.saveDraft")}
          </Button>
        )}
        <Button variant="primary" icon={Send} busy={busy} onClick={isOut ? publish : askToPublish}>
          {isOut ? t("content.editor.update") : t("content.editor.publish")}
        </Button>
      </div>
      {askingToPublish && (
        <QuestionDialog
          title={t("content.editor.publishTitle")}
          description={t(`content.kinds.${kind}.onPublish`)}
          confirmLabel={t("content.editor.publish")}
          onConfirm={publish}
          onCancel={() => setAskingToPublish(false)}
        />
      )}
    </div>
  );
}

function TakeAwayButton({
  action,
  ...button
}: {
  action: "withdraw" | "delete";
  busy: boolean;
  onConfirm: () => void;
}) {
  const { t } = useTranslation();
  const label = t(`content.editor.${action}`);
  const question = {
    title: t(`content.editor.${action}Title`),
    description: t(`content.editor.${action}Question`),
    confirmLabel: label,
    danger: true,
  };

  return (
    <ConfirmButton variant="quietDanger" icon={action === "delete" ? Trash2 : EyeOff} question={question} {...button}>
      {label}
    </ConfirmButton>
  );
}
