import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Spinner } from "@/components/status/spinner";
import { StatusPanel } from "@/components/status/status-panel";
import { useNoticeFetch } from "@/hooks/notices/use-notices";

function Waiting({ hasFailed, retry }: { hasFailed: boolean; retry: () => void }) {
  const { t } = useTranslation();
  if (!hasFailed) return <Spinner />;
  return (
    <StatusPanel
      icon="cloud-off-outline"
      title={t("common.offline")}
      message={t("notices.offlineHint")}
      action={{ label: t("common.retry"), kind: "secondary", onPress: retry }}
    />
  );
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
