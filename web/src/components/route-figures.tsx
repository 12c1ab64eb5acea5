import type { Route } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { Figure } from "./figure";

export function RouteFigures({ route }: { route: Pick<Route, "lengthM" | "estMinutes"> }) {
  const { t } = useTranslation("translation", { keyPrefix: "routeFigures" });
  const format = useFormat();

  return (
    <dl className="flex flex-wrap gap-x-8 gap-y-4">
      <Figure label={t("length")} value={format.distance(route.lengthM)} />
      <Figure label={t("time")} value={format.number(route.estMinutes)} unit={t("minutes")} />
    </dl>
  );
}
