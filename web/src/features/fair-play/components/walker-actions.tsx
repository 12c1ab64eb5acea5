import type { ReviewedWalker, WalkerDecision } from "@machiayumi/contract/admin/fair-play";
import { Ban, Check, Eraser, Undo2 } from "lucide-react";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/button";
import { ConfirmButton } from "@/components/confirm";
import { useDecideOn } from "../api/walkers";

const LOOKS: Record<WalkerDecision, ButtonProps> = {
  dismiss: { icon: Check, variant: "primary" },
  exclude: { icon: Ban, className: "text-danger" },
  readmit: { icon: Undo2 },
  rename: { icon: Eraser, variant: "quiet", className: "sm:ml-auto" },
};

function decisionsFor({ isExcluded, flags }: ReviewedWalker): WalkerDecision[] {
  if (isExcluded) return ["readmit", "rename"];
  return flags.length > 0 ? ["dismiss", "exclude", "rename"] : ["exclude", "rename"];
}

export function WalkerActions({ walker }: { walker: ReviewedWalker }) {
  const { t } = useTranslation();
  const deciding = useDecideOn(walker.id);

  return (
    <div className="col-span-full flex flex-wrap gap-2 border-t border-sunken pt-4 max-sm:*:grow">
      {decisionsFor(walker).map((decision) => (
        <ConfirmButton
          key={decision}
          {...LOOKS[decision]}
          busy={deciding.isPending && deciding.variables === decision}
          question={{
            title: t(`fairPlay.decisions.${decision}.question`, { nickname: walker.nickname }),
            description: t(`fairPlay.decisions.${decision}.effect`),
            confirmLabel: t(`fairPlay.decisions.${decision}.label`),
            danger: decision === "exclude" || decision === "rename",
          }}
          onConfirm={() => deciding.mutate(decision)}
        >
          {t(`fairPlay.decisions.${decision}.label`)}
        </ConfirmButton>
      ))}
    </div>
  );
}
