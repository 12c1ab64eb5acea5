import { PAGE_SIZE, rowsBefore } from "@machiayumi/contract/admin/paging";
import { ChevronLeft, ChevronRight } from "lucide-react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { IconButton } from "./button";

export function Paging({ page, total, onChange }: { page: number; total: number; onChange: (page: number) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lastPage = Math.max(1, Math.ceil(total / PAGE_SIZE));

  return (
    <nav aria-label={t("paging.label")} className="flex flex-wrap items-center justify-between gap-2">
      <p role="status" className="text-sm text-quiet">
        {t("paging.range", {
          first: format.number(Math.min(total, rowsBefore(page) + 1)),
          last: format.number(Math.min(total, rowsBefore(page + 1))),
          total: format.number(total),
        })}
      </p>
      {Math.max(page, lastPage) > 1 && (
        <div className="flex items-center gap-3">
          <IconButton
            variant="secondary"
            icon={ChevronLeft}
            label={t("paging.previous")}
            disabled={page === 1}
            onClick={() => onChange(Math.min(page - 1, lastPage))}
          />
          <span className="font-figure font-bold">
            {format.number(page)} / {format.number(lastPage)}
          </span>
          <IconButton
            variant="secondary"
            icon={ChevronRight}
            label={t("paging.next")}
            disabled={page >= lastPage}
            onClick={() => onChange(page + 1)}
          />
        </div>
      )}
    </nav>
  );
}
