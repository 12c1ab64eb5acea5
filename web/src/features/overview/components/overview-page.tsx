import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Loaded } from "@/components/states";
import { headlinesQuery } from "../api/overview";
import { DaysPanel } from "./days-panel";
import { HeadlineFigures } from "./headline-figures";
import { WaitingWork } from "./waiting-work";

export function OverviewPage() {
  const { t } = useTranslation();
  const headlines = useQuery(headlinesQuery);

  return (
    <Page title={t("overview.title")} description={t("overview.description")}>
      <Loaded query={headlines}>
        {(figures) => (
          <>
            <div className="grid grid-cols-1 gap-4 xl:grid-cols-[3fr_2fr]">
              <HeadlineFigures {...figures} />
              <WaitingWork flaggedCount={figures.flaggedCount} />
            </div>
            <DaysPanel today={figures.today.date} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
