import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import { Dialog } from "./dialog";

interface Props {
  title: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children: ReactNode;
}

export function ConfirmDialog({ title, confirm, cancelLabel, onCancel, children }: Props) {
  const { t } = useTranslation();
  const cancel: ButtonProps = { label: cancelLabel ?? t("common.cancel"), kind: "plain", onPress: onCancel };
  return (
    <Dialog title={title} actions={[confirm, cancel]} onClose={onCancel}>
      {children}
    </Dialog>
  );
}

/** Asked before typed text is thrown away. */
export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t("common.discard.title")}
      confirm={{ label: t("common.discard.confirm"), kind: "danger", onPress: onDiscard }}
      cancelLabel={t("common.discard.keep")}
      onCancel={onKeep}
    >
      <Text>{t("common.discard.message")}</Text>
    </ConfirmDialog>
  );
}
