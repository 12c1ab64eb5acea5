import { useIsMutating } from "@tanstack/react-query";
import { EyeOff, Send, Trash2 } from "lucide-react";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { ConfirmButton } from "@/components/confirm";
import { SaveBar } from "@/components/save-bar";
import { useFormat } from "@/hooks/use-format";
import type { ItemEditing } from "../../hooks/use-item-editor";
import type { Item } from "../../utils/form-values";
import { PublishQuestion } from "./publish-question";
import { Refusal } from "./refusal";

export function ActionBar({ editing }: { editing: ItemEditing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, form, saved, error } = editing;
  const { isDirty, errors } = useFormState();
  // A picture that is still uploading counts too, so that nothing is saved without it.
  const busy = useIsMutating() > 0;
  const [askedAbout, setAskedAbout] = useState<Item | null>(null);
  const isOut = saved?.status === "published" || saved?.status === "scheduled";

  const whenValid = (act: (item: Item) => void) => () => void form.handleSubmit((item) => act(item))();
  const saveUnpublished = whenValid((item) => editing.save(item, { published: false }));

  function publish(item: Item) {
    setAskedAbout(null);
    editing.save(item, { published: true });
  }

  // A scheduled notice is asked about again, because a change to its time can send it at once.
  const publishOrAsk = whenValid(saved?.status === "published" ? publish : setAskedAbout);

  const problems = (
    <>
      {Object.keys(errors).length > 0 && <Callout tone="danger">{t("content.editor.invalid")}</Callout>}
      {error && <Refusal error={error} />}
    </>
  );
  const note = isDirty ? (
    <p className="text-sm font-bold text-accent">{t("unsaved.title")}</p>
  ) : (
    saved && (
      <p className="text-sm text-quiet">{t("content.editor.savedAt", { time: format.dateTime(saved.updatedAt) })}</p>
    )
  );

  return (
    <SaveBar problems={problems} note={note}>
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
      <Button variant="primary" icon={Send} busy={busy} onClick={publishOrAsk}>
        {isOut ? t("content.editor.update") : t("content.editor.publish")}
      </Button>
      {askedAbout && (
        <PublishQuestion
          kind={kind}
          item={askedAbout}
          onConfirm={() => publish(askedAbout)}
          onCancel={() => setAskedAbout(null)}
        />
      )}
    </SaveBar>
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
