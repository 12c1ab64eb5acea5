import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Row } from "@/components/layout/row";
import { useFindMe } from "@/hooks/map/use-find-me";
import { formatCount } from "@/utils/format";
import { PositionDialog } from "./position-dialog";

/** Says how the list of spots is ordered, and offers to order it from the walker's position. */
export function ListOrder({ isFromMe, count }: { isFromMe: boolean; count: number }) {
  const { t } = useTranslation();
  const { find, isFinding, obstacle, dismissObstacle } = useFindMe();
  return (
    <>
      {!isFromMe && (
        <Button kind="secondary" icon="crosshairs-gps" label={t("map.list.sort")} busy={isFinding} onPress={find} />
      )}
      {!isFromMe && obstacle && <PositionDialog obstacle={obstacle} onClose={dismissObstacle} />}
      <Row accessible aria-live="polite" spread>
        <Text variant="strong">{t(isFromMe ? "map.list.fromMe" : "map.list.fromCentre")}</Text>
        <Text color="quiet">{t("map.list.count", { count, number: formatCount(count) })}</Text>
      </Row>
    </>
  );
}
