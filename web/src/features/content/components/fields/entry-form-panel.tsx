import { ENTRY_RETENTION_DAYS, KNOWN_ENTRY_FIELDS, type Campaign } from "@machiayumi/contract";
import { Plus, X } from "lucide-react";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { Callout } from "@/components/callout";
import { Choice, Input } from "@/components/form/controls";
import { Field, FieldError } from "@/components/form/field";
import { useFieldError } from "@/components/form/use-field-error";
import { Panel } from "@/components/panel";

const CONTACT_DETAILS = ["address", "phone", "email"];

export function EntryFormPanel() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Campaign, "entryFormFields">({ name: "entryFormFields" });
  // Kept apart, so that a question does not turn into a tick box while its first word is "address".
  const [details, setDetails] = useState(KNOWN_ENTRY_FIELDS.filter((known) => field.value.includes(known)));
  const [questions, setQuestions] = useState(field.value.filter((label) => !details.some((known) => known === label)));

  function change(nextDetails: typeof details, nextQuestions: string[]) {
    setDetails(nextDetails);
    setQuestions(nextQuestions);
    field.onChange([...nextDetails, ...nextQuestions]);
  }

  function tick(detail: string, ticked: boolean) {
    const nextDetails = KNOWN_ENTRY_FIELDS.filter((known) => (known === detail ? ticked : details.includes(known)));
    change(nextDetails, questions);
  }

  return (
    <Panel
      title={t("content.fields.entryFormFields")}
      description={t("content.campaign.formHint", { days: ENTRY_RETENTION_DAYS })}
    >
      <div className="grid grid-cols-[repeat(auto-fill,minmax(11rem,1fr))] gap-x-2">
        {KNOWN_ENTRY_FIELDS.map((known) => (
          <Choice
            key={known}
            type="checkbox"
            label={t(`entryFields.${known}`)}
            checked={details.includes(known)}
            onChange={({ target }) => tick(known, target.checked)}
          />
        ))}
      </div>
      {!details.some((detail) => CONTACT_DETAILS.includes(detail)) && (
        <Callout tone="caution">{t("content.campaign.noContact")}</Callout>
      )}
      {questions.map((question, index) => (
        <Question
          key={index}
          name={`entryFormFields.${details.length + index}`}
          number={index + 1}
          text={question}
          onChange={(text) => change(details, questions.with(index, text))}
          onRemove={() => change(details, questions.toSpliced(index, 1))}
        />
      ))}
      <FieldError error={fieldState.error?.message} />
      <Button icon={Plus} className="self-start" onClick={() => change(details, [...questions, ""])}>
        {t("content.campaign.addQuestion")}
      </Button>
    </Panel>
  );
}

interface QuestionProps {
  name: string;
  number: number;
  text: string;
  onChange: (text: string) => void;
  onRemove: () => void;
}

function Question({ name, number, text, onChange, onRemove }: QuestionProps) {
  const { t } = useTranslation();

  return (
    <Field label={t("content.campaign.question", { number })} error={useFieldError(name)}>
      {(control) => (
        <div className="flex gap-2">
          <Input {...control} autoFocus={text === ""} value={text} onChange={({ target }) => onChange(target.value)} />
          <IconButton icon={X} label={t("content.campaign.removeQuestion", { number })} onClick={onRemove} />
        </div>
      )}
    </Field>
  );
}
