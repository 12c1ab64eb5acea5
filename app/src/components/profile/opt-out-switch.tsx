import { useTranslation } from "react-i18next";
import { ToggleRow } from "@/components/form/toggle-row";
import { useChangeProfile, useProfile } from "@/hooks/profile/use-profile";
import { PendingNote } from "./pending-note";

export function OptOutSwitch() {
  const { t } = useTranslation();
  const { rankingOptOut } = useProfile();
  const changeProfile = useChangeProfile();
  return (
    <>
      <ToggleRow
        icon="eye-off-outline"
        label={t("ranking.optOut")}
        hint={t("ranking.optOutHint")}
        value={rankingOptOut}
        onChange={(optOut) => changeProfile.mutate({ rankingOptOut: optOut })}
      />
      <PendingNote field="rankingOptOut" />
    </>
  );
}
