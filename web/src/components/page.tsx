import { ChevronLeft } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonLink } from "./button";

interface Props {
  title: string;
  description?: string;
  back?: { to: string; label: string };
  /** Sits beside the title. */
  badge?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, back, badge, actions, children }: Props) {
  const { t } = useTranslation();

  return (
    <div className="mx-auto flex max-w-7xl flex-col gap-4">
      <title>{`${title} | ${t("common.appName")}`}</title>
      <header className="mb-1 flex flex-wrap items-end justify-between gap-x-6 gap-y-3 print:hidden">
        <div className="min-w-0 flex-1 basis-72">
          {back && (
            <ButtonLink to={back.to} variant="quiet" icon={ChevronLeft} className="-mt-3 -ml-2 gap-1 pr-3 pl-1">
              {back.label}
            </ButtonLink>
          )}
          <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
            <h1 className="text-2xl font-bold wrap-anywhere">{title}</h1>
            {badge}
          </div>
          {description && <p className="mt-1 text-quiet">{description}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-2 max-sm:grow max-sm:*:grow">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
