import { useTranslation } from "react-i18next";
import { DeleteWalk } from "@/components/footprints/delete-walk";
import { WalkSummary } from "@/components/footprints/walk-summary";
import { Screen } from "@/components/layout/screen";
import type { ScreenProps } from "@/constants/routes";
import { useWalks } from "@/hooks/footprints/use-walks";

export function WalkDetailScreen({ route }: ScreenProps<"WalkDetail">) {
  const { t } = useTranslation();
  const { walkId } = route.params;
  const walk = useWalks()?.find(({ id }) => id === walkId);
  return (
    <Screen title={t("common.tabs.Footprints")}>
      {walk && <WalkSummary walk={walk} />}
      <DeleteWalk walkId={walkId} />
    </Screen>
  );
}
