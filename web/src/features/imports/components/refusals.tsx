import type { Refusal } from "@machiayumi/contract/admin/imports";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Callout, ProblemCallout } from "@/components/callout";
import { LoadFailed, LoadingState } from "@/components/states";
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

/** The last preview stays when the next one fails, and with it whatever the editor has chosen and typed. */
export function Previewed<Data>({ query, children }: PreviewedProps<Data>) {
  const [last, setLast] = useState(query.data);
  if (query.data !== undefined && query.data !== last) setLast(query.data);
  // A refused file gets no retry button, since trying again would change nothing.
  const refusal = refusalOf(query.error);

  return (
    <>
      {query.isError && (refusal ? <RefusalCallout refusal={refusal} /> : <LoadFailed query={query} />)}
      {last === undefined ? query.isPending && <LoadingState /> : children(last)}
    </>
  );
}
