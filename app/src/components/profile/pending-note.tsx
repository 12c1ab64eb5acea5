import type { Profile } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useWalker } from "@/hooks/profile/use-profile";

/** Shown while a change to `field` has not reached the city. */
export function PendingNote({ field }: { field: keyof Profile }) {
  const { t } = useTranslation();
  const { pending, onboarded } = useWalker();
  if (!onboarded || !(field in pending)) return null;
  return (
    <Row gap={6}>
      <Icon name="clock-outline" size={20} color="caution" />
      <Text variant="caption" color="caution">
        {t("ranking.pending")}
      </Text>
    </Row>
  );
}
