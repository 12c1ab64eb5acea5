import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../button";
import { ProblemCallout } from "../callout";
import { Dialog, DialogActions } from "../dialog";
import { DiscardQuestion } from "../unsaved-guard";
import { Form } from "./form";

interface Props<Values extends FieldValues, Valid> {
  title: string;
  description: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Valid>;
  mutation: UseMutationResult<unknown, Error, Valid>;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog that sends its form, closes on success and asks before dropping what was typed. */
export function FormDialog<Values extends FieldValues, Valid>(props: Props<Values, Valid>) {
  const { title, description, submitLabel, form, mutation, onClose, children } = props;
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = form.formState.isDirty ? () => setAsking(true) : onClose;

  return (
    <Dialog title={title} description={description} onClose={cancel}>
      <Form form={form} onSubmit={(values) => mutation.mutate(values, { onSuccess: onClose })}>
        {children}
        <ProblemCallout error={mutation.error} />
        <DialogActions>
          <Button onClick={cancel}>{t("common.cancel")}</Button>
          <Button type="submit" variant="primary" busy={mutation.isPending}>
            {submitLabel}
          </Button>
        </DialogActions>
      </Form>
      {asking && <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Dialog>
  );
}
