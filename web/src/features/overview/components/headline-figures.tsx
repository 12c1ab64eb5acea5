import { meanSteps, type Headlines } from "@machiayumi/contract/admin/overview";
import { Footprints, Smartphone, Users } from "lucide-react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";

export function HeadlineFigures({ today, walkerCount }: Headlines) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    { icon: Users, label: t("overview.walkers"), value: today.walkers, unit: t("overview.walkersUnit") },
    { icon: Footprints, label: t("overview.meanSteps"), value: meanSteps(today) ?? 0, unit: t("overview.stepsUnit") },
    { icon: Smartphone, label: t("overview.registered"), value: walkerCount, unit: t("overview.walkersUnit") },
  ];

  return (
    <section className="flex flex-col justify-between gap-5 rounded-lg bg-brand p-4 text-white sm:p-5">
      <header>
        <h2 className="text-lg font-bold">{t("overview.today")}</h2>
        <p className="text-sm text-on-brand-quiet">{t("overview.soFar", { date: format.date(today.date) })}</p>
      </header>
      <dl className="flex flex-wrap gap-x-8 gap-y-4">
        {figures.map(({ icon: Icon, label, value, unit }) => (
          <div key={label} className="grow">
            <dt className="flex items-center gap-2 text-on-brand-quiet">
              <Icon />
              {label}
            </dt>
            <dd>
              <span className="font-figure text-4xl leading-snug font-bold">{format.number(value)}</span> {unit}
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
