import { entryDeadline } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import type { Standing } from "@/domain/campaigns/standing";
import { useDateFormats } from "@/hooks/display/use-language";

/** One line that tells the walker what is left to do in a campaign. */
export function useNextStep({ campaign, phase, entered, canEnter, stepsLeft, stampsLeft }: Standing): string {
  const { t } = useTranslation();
  const { day } = useDateFormats();

  if (entered) return t("campaigns.next.entered");
  if (canEnter) return t("campaigns.next.enter", { date: day(entryDeadline(campaign)) });
  if (phase === "upcoming") return t("campaigns.next.wait", { date: day(campaign.startsAt) });
  if (phase === "entryOnly") return t("campaigns.next.missed");
  if (phase === "closed") return t("campaigns.next.closed");

  const steps = t("steps.count", { count: stepsLeft });
  const stamps = t("campaigns.stampCount", { count: stampsLeft });
  if (stepsLeft > 0 && stampsLeft > 0) return t("campaigns.next.both", { steps, stamps });
  return stepsLeft > 0 ? t("campaigns.next.steps", { steps }) : t("campaigns.next.stamps", { stamps });
}
