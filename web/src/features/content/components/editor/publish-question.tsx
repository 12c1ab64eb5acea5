import type { ContentKind } from "@machiayumi/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QuestionDialog } from "@/components/confirm";
import { useFormat } from "@/hooks/use-format";
import type { Item } from "../../utils/form-values";

interface Props {
  kind: ContentKind;
  item: Item;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Says what publishing will do and, for a scheduled notice, when. */
export function PublishQuestion({ kind, item, ...answers }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [askedAt] = useState(Date.now);
  const description =
    "publishedAt" in item && Date.parse(item.publishedAt) > askedAt
      ? t("content.notice.onSchedule", { time: format.dateTime(item.publishedAt) })
      : t(`content.kinds.${kind}.onPublish`);

  return (
    <QuestionDialog
      title={t("content.editor.publishTitle")}
      description={description}
      confirmLabel={t("content.editor.publish")}
      {...answers}
    />
  );
}
