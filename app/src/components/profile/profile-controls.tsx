import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { ListRow } from "@/components/layout/list-row";
import { useProfile } from "@/hooks/profile/use-profile";
import { NicknameDialog } from "./nickname-dialog";
import { OptOutSwitch } from "./opt-out-switch";
import { PendingNote } from "./pending-note";

/** How the walker appears in the ranking. */
export function ProfileControls() {
  const { t } = useTranslation();
  const { nickname } = useProfile();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <ListRow
        icon="account-outline"
        label={t("settings.nickname.label")}
        value={nickname}
        onPress={() => setRenaming(true)}
      />
      <PendingNote field="nickname" />
      {renaming && <NicknameDialog onClose={() => setRenaming(false)} />}
      <Divider />
      <OptOutSwitch />
    </>
  );
}
