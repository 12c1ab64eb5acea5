import { textIn } from "@machiayumi/contract";
import type { Participation } from "@machiayumi/contract/admin/participation";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { useFormat } from "@/hooks/use-format";
import { useLanguage } from "@/lib/language";
import { Counts } from "../counts";

export function StampsPanel({ stampsBySpot, walkersWithStamps, walkersWithAllStamps }: Participation) {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();

  return (
    <Panel title={t("participation.figures.stamps")}>
      <Counts counts={{ walkersWithStamps, walkersWithAllStamps }} />
      <h3 className="border-t border-sunken pt-4 text-sm text-quiet">{t("participation.figures.bySpot")}</h3>
      <ul className="-mt-2 flex flex-col gap-3">
        {stampsBySpot.map(({ spot, stamps }) => (
          <li key={spot.id}>
            <p className="flex justify-between gap-4">
              <span className="min-w-0 wrap-anywhere">{textIn(language, spot, "name")}</span>
              <b className="font-figure">{format.number(stamps)}</b>
            </p>
            <div className="mt-1 h-2 rounded-full bg-sunken">
              <div
                className="h-full rounded-full bg-accent"
                style={{ width: `${(100 * stamps) / Math.max(1, walkersWithStamps)}%` }}
              />
            </div>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
