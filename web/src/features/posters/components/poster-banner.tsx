import { CATEGORY_COLORS, characterCount, type Campaign, type Spot } from "@machiayumi/contract";
import { Stamp } from "lucide-react";
import { useTranslation } from "react-i18next";
import { CATEGORY_ICONS } from "@/config/icons";
import { cn } from "@/lib/cn";

function nameSize(name: string): string {
  const length = characterCount(name);
  if (length <= 11) return "text-3xl";
  if (length <= 30) return "text-2xl";
  return length <= 60 ? "text-xl" : "text-base";
}

/** The spot's picture and name. The picture gives up whatever room a long name needs. */
export function PosterBanner({ spot, campaign }: { spot: Spot; campaign?: Campaign }) {
  const { t } = useTranslation();
  const picture = spot.photoUrl ?? campaign?.imageUrl;
  const Icon = CATEGORY_ICONS[spot.category];
  const category = `categories.${spot.category}` as const;

  return (
    <div className="flex min-h-0 flex-1 flex-col overflow-hidden rounded-lg bg-brand wrap-anywhere text-white">
      <div className="relative flex-1" style={{ background: CATEGORY_COLORS[spot.category] }}>
        {picture ? (
          <img src={picture} alt="" className="absolute size-full object-cover object-[center_35%]" />
        ) : (
          <Icon strokeWidth={1.25} className="absolute inset-0 m-auto size-3/5" />
        )}
      </div>
      <div className="flex flex-wrap items-baseline gap-x-6 px-8 py-4">
        {!campaign && (
          <p className="mb-1 flex w-full items-center gap-2 text-sm text-on-brand-quiet">
            <Icon />
            {t(category, { lng: "ja" })} / <span lang="en">{t(category, { lng: "en" })}</span>
          </p>
        )}
        <h2 className={cn(nameSize(spot.name), "leading-tight font-bold text-balance [word-break:auto-phrase]")}>
          {spot.name}
        </h2>
        <p lang="en" className="line-clamp-2 text-lg text-on-brand-quiet">
          {spot.nameEn}
        </p>
      </div>
      {campaign && (
        <div className="flex items-center gap-4 bg-accent px-8 py-3">
          <Stamp className="size-9" />
          <p className="min-w-0 flex-1">
            <b className="line-clamp-2 text-lg leading-snug">{campaign.title}</b>
            <span lang="en" className="line-clamp-1 text-xs">
              {campaign.titleEn}
            </span>
          </p>
          <b className="font-figure text-base">{`${campaign.startsAt} – ${campaign.endsAt}`.replaceAll("-", ".")}</b>
        </div>
      )}
    </div>
  );
}
