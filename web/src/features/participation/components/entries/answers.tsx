import { isKnownEntryField, type Campaign, type KnownEntryField } from "@machiayumi/contract";
import { answeredFields, answerOf, type Entry } from "@machiayumi/contract/admin/participation";
import { useTranslation } from "react-i18next";

export function Answers({ campaign, entry }: { campaign: Campaign; entry: Entry }) {
  const { t } = useTranslation();
  if (!entry.fields) return <p className="text-quiet">{t("participation.entries.erased")}</p>;

  const { name, kana, postalCode, address, phone, email }: Partial<Record<KnownEntryField, string>> = entry.fields;
  const questions = answeredFields(campaign, [entry]).filter((field) => !isKnownEntryField(field));

  return (
    <>
      <p className="flex flex-wrap items-baseline gap-x-3 *:empty:hidden">
        <b>{name}</b>
        <span className="text-sm text-quiet">{kana}</span>
      </p>
      <p className="flex flex-wrap gap-x-4 text-sm leading-relaxed *:empty:hidden">
        <span>{postalCode && `〒${postalCode}`}</span>
        <span>{address}</span>
        <span>{phone}</span>
        <span>{email}</span>
      </p>
      {questions.map((question) => (
        <p key={question} className="text-sm leading-relaxed">
          <span className="text-quiet">{question}:</span> {answerOf(entry, question) ?? "–"}
        </p>
      ))}
    </>
  );
}
