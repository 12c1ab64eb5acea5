import { appCodeText, city, type Campaign, type Spot } from "@machiayumi/contract";
import { TriangleAlert } from "lucide-react";
import { QRCodeSVG } from "qrcode.react";
import { logoUrl } from "@/config/logo";
import { en } from "../locales/en";
import { ja } from "../locales/ja";
import { PosterBanner } from "./poster-banner";
import "./poster.css";

const QUIET_ZONE_MODULES = 4;

/** One A4 sheet, always in both languages. With a campaign its code gives a stamp; without, it opens the spot. */
export function Poster({ spot, campaign }: { spot: Spot; campaign?: Campaign }) {
  const kind = campaign ? "campaign" : "spot";
  const code = appCodeText({ kind, id: (campaign ?? spot).id });

  return (
    <article lang="ja" aria-label={spot.name} className="poster relative bg-white text-ink not-print:shadow-lg">
      <div className="absolute inset-10 flex flex-col gap-5">
        <header className="flex items-center gap-4">
          <img src={logoUrl} alt="" className="size-15" />
          <p>
            <b className="block text-xl leading-tight text-brand">{ja.sheet.appName}</b>
            <span className="block text-sm">{`${city.name} ${ja.sheet.official}`}</span>
          </p>
          <div className="ml-auto text-right">
            <Bilingual text="getApp" className="text-base" />
          </div>
        </header>
        <PosterBanner spot={spot} campaign={campaign} />
        <div className="flex items-center gap-8">
          <div className="shrink-0 rounded-lg bg-accent p-2">
            <QRCodeSVG value={code} title={code} level="Q" marginSize={QUIET_ZONE_MODULES} className="size-82" />
          </div>
          <div className="flex flex-col gap-6">
            <Bilingual text={`${kind}Lead`} className="text-xl text-accent" />
            <ol className="flex flex-col gap-5">
              {(["open", "tap", `${kind}Result`] as const).map((step, index) => (
                <li key={step} className="flex items-center gap-4">
                  <b className="grid size-11 shrink-0 place-items-center rounded-full bg-brand font-figure text-lg text-white">
                    {index + 1}
                  </b>
                  <Bilingual text={step} className="text-lg" />
                </li>
              ))}
            </ol>
          </div>
        </div>
        <footer className="flex items-center gap-5 rounded-lg bg-caution-soft px-6 py-3 text-caution">
          <TriangleAlert className="size-11" />
          <Bilingual text="safety" className="text-base" />
        </footer>
      </div>
    </article>
  );
}

function Bilingual({ text, className }: { text: keyof typeof ja.sheet; className: string }) {
  return (
    <p className="flex flex-col">
      <b className={className}>{ja.sheet[text]}</b>
      <span lang="en" className="text-sm text-quiet">
        {en.sheet[text]}
      </span>
    </p>
  );
}
