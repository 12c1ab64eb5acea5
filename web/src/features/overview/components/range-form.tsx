import { zodResolver } from "@hookform/resolvers/zod";
import { addDays, type CityDate, type DateRange } from "@machiayumi/contract";
import { dayRangeSchema, OVERVIEW_EARLIEST_DATE } from "@machiayumi/contract/admin/overview";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { TextField } from "@/components/form/fields";
import { Form } from "@/components/form/form";

interface Props {
  range: DateRange;
  today: CityDate;
  onChange: (range: DateRange) => void;
}

export function RangeForm({ range, today, onChange }: Props) {
  const { t } = useTranslation();
  const finishedDays = dayRangeSchema.refine(({ to }) => to < today, { path: ["to"], error: "day_not_over" });
  const form = useForm({ resolver: zodResolver(finishedDays), defaultValues: range });
  const calendar = { type: "date", min: OVERVIEW_EARLIEST_DATE, max: addDays(today, -1) };

  return (
    <Form form={form} onSubmit={onChange}>
      <div className="grid items-start gap-3 rounded-lg bg-ground p-3 sm:grid-cols-[minmax(0,16rem)_minmax(0,16rem)_max-content]">
        <TextField name="from" label={t("overview.range.from")} {...calendar} />
        <TextField name="to" label={t("overview.range.to")} {...calendar} />
        <Button type="submit" variant="primary" className="sm:mt-7.5">
          {t("overview.range.show")}
        </Button>
      </div>
    </Form>
  );
}
