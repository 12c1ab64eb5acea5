import type { CampaignSummary, Entry } from "@machiayumi/contract/admin/participation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "@/components/confirm";
import { useFormat } from "@/hooks/use-format";
import { useSetAside } from "../../api/participation";
import { Answers } from "./answers";

interface Props {
  summary: CampaignSummary;
  /** Null for a drawn place whose walker has deleted their data. */
  entry: Entry | null;
  /** The place in the order drawn. */
  position?: number;
  badge: ReactNode;
  /** Goes below the answers. */
  children?: ReactNode;
}

export function EntryRow({ summary, entry, position, badge, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <li className="flex flex-wrap items-center gap-x-5 gap-y-2 border-t border-sunken py-3">
      {position && (
        <b className="grid h-10 min-w-10 place-items-center rounded-full bg-sunken px-2 font-figure">{position}</b>
      )}
      <p className="min-w-36 leading-snug">
        <b className="block font-figure tabular-nums">{entry?.receipt ?? "–"}</b>
        {entry && <span className="text-sm text-quiet">{format.dateAt(entry.enteredAt)}</span>}
      </p>
      <div className="min-w-0 flex-1 basis-64 wrap-anywhere">
        {entry ? (
          <Answers campaign={summary.campaign} entry={entry} />
        ) : (
          <p className="text-quiet">{t("participation.entries.deleted")}</p>
        )}
        {children}
      </div>
      <div className="flex flex-wrap items-center justify-between gap-2 max-sm:grow sm:min-w-72">
        {badge}
        {entry?.fields && entry.standing !== "excluded" && <SetAsideButton summary={summary} entry={entry} />}
      </div>
    </li>
  );
}

function SetAsideButton({ summary: { campaign, stage }, entry }: { summary: CampaignSummary; entry: Entry }) {
  const { t } = useTranslation();
  const change = useSetAside(campaign.id, entry);
  const action = entry.standing === "setAside" ? "putBack" : "setAside";
  const label = t(`participation.${action}.label`);

  return (
    <ConfirmButton
      variant="quiet"
      busy={change.isPending}
      question={{
        title: t(`participation.${action}.question`, { receipt: entry.receipt }),
        description: t(`participation.${action}.${stage === "drawn" ? "afterDraw" : "beforeDraw"}`),
        confirmLabel: label,
      }}
      onConfirm={() => change.mutate(action === "setAside")}
    >
      {label}
    </ConfirmButton>
  );
}
