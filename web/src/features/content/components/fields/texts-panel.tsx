import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextAreaField, TextField } from "@/components/form/fields";
import { Panel } from "@/components/panel";

export function TextsPanel({ children }: { children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <Panel title={t("content.texts.title")} description={t("content.texts.hint")} className="@container">
      {children}
    </Panel>
  );
}

/** A text in Japanese and in English. Only an item's Japanese name or title is required. */
export function BilingualField({
  name,
}: {
  name: "name" | "title" | "description" | "body" | "caption" | "infoText" | "prize";
}) {
  const { t } = useTranslation();
  const field = t(`content.fields.${name}`);
  const isHeading = name === "name" || name === "title";
  const Control = isHeading ? TextField : TextAreaField;

  return (
    <div className="grid gap-4 @2xl:grid-cols-2">
      <Control
        name={name}
        lang="ja"
        autoComplete="off"
        label={t("content.texts.inJapanese", { field })}
        optional={!isHeading}
      />
      <Control
        name={`${name}En`}
        lang="en"
        autoComplete="off"
        label={t("content.texts.inEnglish", { field })}
        optional
      />
    </div>
  );
}
