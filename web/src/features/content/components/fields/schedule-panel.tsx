import { addDays, cityDateOf, cityDateTimeOf, instantOfCityDateTime, type Notice } from "@machiayumi/contract";
import { AT_ONCE } from "@machiayumi/contract/admin/content";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components/callout";
import { Choice, Input } from "@/components/form/controls";
import { Field } from "@/components/form/field";
import { Panel } from "@/components/panel";

/** Blank while the date is only half typed. */
function instantOf(cityDateTime: string): string {
  const instant = instantOfCityDateTime(cityDateTime);
  return cityDateTime === "" || Number.isNaN(instant) ? "" : new Date(instant).toISOString();
}

export function SchedulePanel({ hasGoneOut }: { hasGoneOut: boolean }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Notice, "publishedAt">({ name: "publishedAt" });
  const [openedAt] = useState(Date.now);
  const atOnce = field.value === AT_ONCE;
  const tomorrowMorning = instantOf(`${addDays(cityDateOf(openedAt), 1)}T09:00`);

  return (
    <Panel title={t("content.fields.publishedAt")}>
      {!hasGoneOut && (
        <div role="radiogroup" aria-label={t("content.fields.publishedAt")} className="flex flex-wrap gap-x-8">
          <Choice
            type="radio"
            name="timing"
            label={t("content.notice.atOnce")}
            checked={atOnce}
            onChange={() => field.onChange(AT_ONCE)}
          />
          <Choice
            type="radio"
            name="timing"
            label={t("content.notice.later")}
            checked={!atOnce}
            onChange={() => field.onChange(tomorrowMorning)}
          />
        </div>
      )}
      {!atOnce && (
        <Field label={t("content.notice.time")} hint={t("content.notice.cityTime")} error={fieldState.error?.message}>
          {(control) => (
            <Input
              {...control}
              type="datetime-local"
              max="9999-12-31T23:59"
              className="max-w-72"
              defaultValue={field.value && cityDateTimeOf(Date.parse(field.value))}
              onChange={({ target }) => field.onChange(instantOf(target.value))}
            />
          )}
        </Field>
      )}
      {!hasGoneOut && !atOnce && Date.parse(field.value) < openedAt && (
        <Callout tone="caution">{t("content.notice.past")}</Callout>
      )}
    </Panel>
  );
}
