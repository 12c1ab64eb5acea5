import { CloudAlert, Signpost } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button, ButtonLink } from "@/components/button";
import { EmptyState } from "@/components/states";
import { paths } from "@/config/paths";

export function NotFoundPage() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={Signpost}
      title={t("shell.notFound")}
      hint={t("shell.notFoundHint")}
      action={<ButtonLink to={paths.home}>{t("shell.home")}</ButtonLink>}
    />
  );
}

export function CrashedPage() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudAlert}
      title={t("shell.crashed")}
      hint={t("shell.crashedHint")}
      action={<Button onClick={() => location.reload()}>{t("shell.reload")}</Button>}
    />
  );
}
