import { zodResolver } from "@hookform/resolvers/zod";
import { textIn } from "@machiayumi/contract";
import { drawRequestSchema, type DrawRequest } from "@machiayumi/contract/admin/draws";
import type { Participation } from "@machiayumi/contract/admin/participation";
import { Check, Dices } from "lucide-react";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { QuestionDialog } from "@/components/confirm";
import { NumberField } from "@/components/form/fields";
import { Form } from "@/components/form/form";
import { Panel } from "@/components/panel";
import { useFormat } from "@/hooks/use-format";
import { useLanguage } from "@/lib/language";
import { useHoldDraw } from "../../api/participation";
import { Counts } from "../counts";

const RULES = ["equal", "once", "leftOut", "reserves"] as const;

export function DrawForm({ campaign, entryCount, candidateCount, matchingCount }: Participation) {
  const { t } = useTranslation();
  const format = useFormat();
  const prize = textIn(useLanguage(), campaign, "prize");
  const form = useForm({ resolver: zodResolver(drawRequestSchema), defaultValues: { reserveCount: 10 } });
  const [asked, setAsked] = useState<DrawRequest | null>(null);
  const drawing = useHoldDraw(campaign.id);

  function draw(request: DrawRequest) {
    setAsked(null);
    drawing.mutate(request);
  }

  /** With few entries, fewer are drawn than were asked for. */
  function describe({ winnerCount, reserveCount }: DrawRequest) {
    const winners = Math.min(winnerCount, candidateCount);
    return t("participation.draw.effect", {
      candidates: format.number(candidateCount),
      winners: format.number(winners),
      reserves: format.number(Math.min(reserveCount, candidateCount - winners)),
    });
  }

  return (
    <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[2fr_1fr]">
      <Panel title={t("participation.draw.heading")} description={prize}>
        <Counts counts={{ entries: entryCount, candidates: candidateCount }} />
        {matchingCount > 0 && (
          <Callout tone="caution">
            {t("participation.draw.matching", { number: format.number(matchingCount) })}{" "}
            <Link to="?view=entries&show=matching" className="font-bold underline underline-offset-4">
              {t("participation.draw.review")}
            </Link>
          </Callout>
        )}
        <Form form={form} onSubmit={setAsked}>
          <div className="grid gap-4 sm:grid-cols-2">
            {(["winnerCount", "reserveCount"] as const).map((name) => (
              <NumberField
                key={name}
                name={name}
                label={t(`participation.draw.${name}`)}
                hint={t(`participation.draw.${name}Hint`)}
                unit={t("participation.units.people")}
              />
            ))}
          </div>
          <Button type="submit" variant="primary" icon={Dices} busy={drawing.isPending} className="self-start">
            {t("participation.draw.hold")}
          </Button>
        </Form>
      </Panel>
      <Panel title={t("participation.draw.rules.title")}>
        <ul className="flex flex-col gap-3 [word-break:auto-phrase]">
          {RULES.map((rule) => (
            <li key={rule} className="flex gap-2">
              <Check className="mt-0.75 text-good" />
              {t(`participation.draw.rules.${rule}`)}
            </li>
          ))}
        </ul>
      </Panel>
      {asked && (
        <QuestionDialog
          title={t("participation.draw.question")}
          description={describe(asked)}
          confirmLabel={t("participation.draw.hold")}
          onConfirm={() => draw(asked)}
          onCancel={() => setAsked(null)}
        />
      )}
    </div>
  );
}
