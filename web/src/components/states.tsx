import type { UseQueryResult } from "@tanstack/react-query";
import { CloudAlert, LoaderCircle, RotateCw, SearchX, type LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { problemMessage } from "@/api/problems";
import { Button } from "./button";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: string;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, hint, action }: EmptyStateProps) {
  return (
    <div className="flex flex-col items-center gap-2 px-4 py-12 text-center">
      <span className="mb-2 rounded-full bg-primary-soft p-4 text-primary">
        <Icon className="size-8" />
      </span>
      <p className="text-lg font-bold">{title}</p>
      <p className="max-w-lg text-quiet">{hint}</p>
      {action && <div className="mt-3">{action}</div>}
    </div>
  );
}

export function NothingFound() {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t("common.noMatches")} hint={t("common.noMatchesHint")} />;
}

export function LoadingState() {
  const { t } = useTranslation();

  return (
    <p role="status" className="flex items-center justify-center gap-3 py-16 text-quiet">
      <LoaderCircle className="motion-safe:animate-spin" />
      {t("common.loading")}
    </p>
  );
}

export function LoadFailed({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  return (
    <div role="alert">
      <EmptyState
        icon={CloudAlert}
        title={t("common.loadFailed")}
        hint={problemMessage(query.error)}
        action={
          <Button icon={RotateCw} onClick={() => void query.refetch()}>
            {t("common.retry")}
          </Button>
        }
      />
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading or error state until it has data. A failed refresh leaves the data in place. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <LoadFailed query={query} /> : <LoadingState />;
}
