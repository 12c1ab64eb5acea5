import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "./button";
import { Dialog, DialogActions } from "./dialog";

interface Question {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface QuestionDialogProps extends Question {
  onConfirm: () => void;
  onCancel: () => void;
}

export function QuestionDialog({
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onCancel,
  ...texts
}: QuestionDialogProps) {
  const { t } = useTranslation();

  return (
    <Dialog {...texts} onClose={onCancel}>
      <DialogActions>
        <Button onClick={onCancel}>{cancelLabel ?? t("common.cancel")}</Button>
        <Button variant={danger ? "danger" : "primary"} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

/** A button that asks before it acts. */
export function ConfirmButton({
  question,
  onConfirm,
  ...button
}: ButtonProps & { question: Question; onConfirm: () => void }) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button {...button} onClick={() => setAsking(true)} />
      {asking && <QuestionDialog {...question} onConfirm={confirm} onCancel={() => setAsking(false)} />}
    </>
  );
}
