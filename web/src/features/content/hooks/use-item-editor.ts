import { zodResolver } from "@hookform/resolvers/zod";
import { contentSchemas, type ContentKind } from "@machiayumi/contract";
import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLocation, useNavigate } from "react-router";
import { toast } from "sonner";
import { z } from "zod";
import { NOTHING_TO_LOSE } from "@/components/unsaved-guard";
import { paths } from "@/config/paths";
import { useDeleteDraft, useSaveContent } from "../api/changes";
import { formValuesOf, withoutBlankEnglish, type FormValues, type Item } from "../utils/form-values";

export type ItemEditing = ReturnType<typeof useItemEditor>;

export function useItemEditor(kind: ContentKind, opened: ContentRecord | undefined) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  // The list's page and filters come along in the address.
  const listPath = paths.contentList(kind) + useLocation().search;
  const saving = useSaveContent(kind);
  const deleting = useDeleteDraft(kind);

  const [saved, setSaved] = useState(opened);
  const [defaultValues] = useState(() => formValuesOf(kind, opened?.item));
  const schema: z.ZodType<Item> = contentSchemas[kind];
  const form = useForm({ resolver: zodResolver(z.preprocess(withoutBlankEnglish, schema)), defaultValues });

  const leaveFor = (path: string) => void navigate(path, { replace: true, state: NOTHING_TO_LOSE });

  function dismissError() {
    saving.reset();
    deleting.reset();
  }

  /** Makes `record` the version that the next save builds on, with `edits` still unsaved on top of it. */
  function startFrom(record: ContentRecord | undefined, edits: FormValues = {}) {
    setSaved(record);
    if (!record) return;
    const values = formValuesOf(kind, record.item);
    form.reset(values);
    form.reset({ ...values, ...edits }, { keepDefaultValues: true });
  }

  function finishSaving(record: ContentRecord) {
    toast.success(t(`content.editor.saved.${record.status}`));
    if (record.status !== "draft") leaveFor(listPath);
    else if (opened) startFrom(record);
    else leaveFor(paths.editContent(kind, record.item.id));
  }

  function finishDeleting() {
    toast.success(t("content.editor.deleted"));
    leaveFor(listPath);
  }

  function save(item: Item, { published }: { published: boolean }) {
    // The last save's "Saved" must not stand beside this one's failure.
    toast.dismiss();
    dismissError();
    saving.mutate({ item, published, version: saved?.version ?? 0 }, { onSuccess: finishSaving });
  }

  function deleteDraft(draft: ContentRecord) {
    dismissError();
    deleting.mutate(draft, { onSuccess: finishDeleting });
  }

  const error = saving.error ?? deleting.error;
  return { kind, form, saved, listPath, isSaving: saving.isPending, error, save, deleteDraft, startFrom, dismissError };
}
