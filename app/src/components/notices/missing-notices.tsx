import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { OfflinePanel } from "@/components/status/offline-panel";
import { Spinner } from "@/components/status/spinner";
import { StatusPanel } from "@/components/status/status-panel";
import { useNoticeFetch } from "@/hooks/notices/use-notices";

function Waiting({ hasFailed, retry }: { hasFailed: boolean; retry: () => void }) {
  const { t } = useTranslation();
  return hasFailed ? <OfflinePanel message={t("notices.offlineHint")} onRetry={retry} /> : <Spinner />;
}

/** Stands in for the list until the city's content has arrived once. */
export function MissingList() {
  return <Waiting {...useNoticeFetch()} />;
}

/** Stands in for a notice that the phone does not hold. Only the city's answer tells late from withdrawn. */
export function MissingNotice({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { published, ...waiting } = useNoticeFetch();
  const isWithdrawn = published?.every(({ id }) => id !== noticeId);
  if (!isWithdrawn) return <Waiting {...waiting} />;

  return (
    <StatusPanel
      icon="email-off-outline"
      title={t("notices.withdrawn.title")}
      message={t("notices.withdrawn.message")}
      action={{ label: t("notices.seeList"), onPress: () => navigation.dispatch(StackActions.popTo("Notices")) }}
    />
  );
}
