import type { Refusal } from "@machiayumi/contract/admin/imports";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Callout, ProblemCallout } from "@/components/callout";
import { Loaded } from "@/components/states";
import { useFormat } from "@/hooks/use-format";
import { refusalOf } from "../api/imports";

export function RefusalCallout({ refusal: { reason, at, value, limit = 0 } }: { refusal: Refusal }) {
  const { t } = useTranslation();
  const format = useFormat();

  return <Callout tone="danger">{t(`imports.refusals.${reason}`, { at, value, limit: format.number(limit) })}</Callout>;
}

export function SaveError({ error }: { error: Error | null }) {
  const refusal = refusalOf(error);
  return refusal ? <RefusalCallout refusal={refusal} /> : <ProblemCallout error={error} />;
}

interface PreviewedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A refused file gets its reason and no retry button, since trying again would change nothing. */
export function Previewed<Data>({ query, children }: PreviewedProps<Data>) {
  const refusal = refusalOf(query.error);
  return refusal ? <RefusalCallout refusal={refusal} /> : <Loaded query={query}>{children}</Loaded>;
}
