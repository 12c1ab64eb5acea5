import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/form/icon-button";
import { useUnreadCount } from "@/hooks/notices/use-notices";

export function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unread > 0 ? t("notices.titleWithUnread", { unread }) : t("notices.title")}
      dot={unread > 0}
      onPress={() => navigation.navigate("Notices")}
    />
  );
}
