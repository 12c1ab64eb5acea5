import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Sheet } from "@/components/dialog/sheet";
import { Button } from "@/components/form/button";
import { IconButton } from "@/components/form/icon-button";
import { ProfileControls } from "@/components/profile/profile-controls";
import { TOUCH_TARGET } from "@/constants/layout";
import { useLargeText } from "@/hooks/display/use-large-text";

export function ParticipationButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const isLargeText = useLargeText();
  const opener = { label: t("ranking.participation"), onPress: () => setOpen(true) };
  return (
    <>
      {isLargeText ? (
        <IconButton icon="account-cog-outline" color="primary" {...opener} />
      ) : (
        <Button kind="plain" style={styles.button} {...opener} />
      )}
      {open && (
        <Sheet title={t("ranking.participation")} onClose={() => setOpen(false)}>
          <ProfileControls />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, maxWidth: "42%", paddingVertical: 0, paddingHorizontal: 10 },
});
