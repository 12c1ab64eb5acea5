import { textIn, type ContentKind } from "@machiayumi/contract";
import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { useEffect, useRef, useState, type ComponentType } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { serverProblem } from "@/api/problems";
import { Page } from "@/components/page";
import { CLEAR_OF_BARS } from "@/components/save-bar";
import { UnsavedGuard } from "@/components/unsaved-guard";
import { cn } from "@/lib/cn";
import { useLanguage } from "@/lib/language";
import { useItemEditor } from "../../hooks/use-item-editor";
import { ArAssetForm } from "../forms/ar-asset-form";
import { CampaignForm } from "../forms/campaign-form";
import { MilestoneForm } from "../forms/milestone-form";
import { NoticeForm } from "../forms/notice-form";
import { RouteForm } from "../forms/route-form";
import { SpotForm } from "../forms/spot-form";
import { StatusBadge } from "../status-badge";
import { ActionBar } from "./action-bar";
import { ConflictDialog } from "./conflict-dialog";
import { RelatedPages } from "./related-pages";

const FORMS: Record<ContentKind, ComponentType<{ saved: ContentRecord | undefined }>> = {
  spots: SpotForm,
  routes: RouteForm,
  arAssets: ArAssetForm,
  milestones: MilestoneForm,
  notices: NoticeForm,
  campaigns: CampaignForm,
};

export function ItemEditor({ kind, opened }: { kind: ContentKind; opened?: ContentRecord }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const editing = useItemEditor(kind, opened);
  // As the form's key, it makes the fields that keep state of their own start from the merged values.
  const [settledConflicts, setSettledConflicts] = useState(0);
  const { form, saved } = editing;
  const KindForm = FORMS[kind];

  // The buttons are always in view, so the error that stops a save may be a screen away from them.
  const fields = useRef<HTMLDivElement>(null);
  const { submitCount } = form.formState;
  useEffect(() => {
    fields.current?.querySelector("[role=alert]")?.scrollIntoView({ block: "center" });
  }, [submitCount]);

  return (
    <Page
      title={saved ? textIn(language, saved, "title") : t(`content.kinds.${kind}.add`)}
      badge={saved && <StatusBadge status={saved.status} />}
      actions={saved && <RelatedPages record={saved} />}
      back={{ to: editing.listPath, label: t(`kinds.${kind}`) }}
    >
      <FormProvider {...form}>
        <div ref={fields} inert={editing.isSaving} className={cn("flex flex-col gap-4", CLEAR_OF_BARS)}>
          <KindForm key={settledConflicts} saved={saved} />
        </div>
        <ActionBar editing={editing} />
      </FormProvider>
      {serverProblem(editing.error)?.code === "edit_conflict" && (
        <ConflictDialog editing={editing} onSettled={() => setSettledConflicts(settledConflicts + 1)} />
      )}
      <UnsavedGuard when={form.formState.isDirty} />
    </Page>
  );
}
