import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import type { EntryFailure } from "@/domain/campaigns/enter";

interface Props {
  failure: EntryFailure;
  onRetry: () => void;
  onClose: () => void;
}

export function FailureDialog({ failure, onRetry, onClose }: Props) {
  const { t } = useTranslation();
  const isOffline = failure === "offline";
  const close: ButtonProps = { label: t("common.close"), kind: "plain", onPress: onClose };
  return (
    <Dialog
      title={t(isOffline ? "common.offline" : "entry.notSent")}
      actions={isOffline ? [{ label: t("common.retry"), onPress: onRetry }, close] : [close]}
      onClose={onClose}
    >
      <Text>{t(`entry.failures.${failure}`)}</Text>
    </Dialog>
  );
}
