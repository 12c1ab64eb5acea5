import type { Editor, ListedEditor, NewEditor, PasswordChange } from "@machiayumi/contract/admin/editors";
import { queryOptions, useMutation, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { toast } from "sonner";
import { api, getJson } from "@/api/client";

export const editorsQuery = queryOptions({ queryKey: ["editors"], queryFn: () => getJson<ListedEditor[]>("/editors") });

export function useAddEditor() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (editor: NewEditor) => api.post("/editors", editor),
    meta: { showsOwnError: true },
    onSuccess: (_reply, { name }) => toast.success(t("editors.added", { name })),
    onSettled: () => client.invalidateQueries(editorsQuery),
  });
}

export function useRemoveEditor({ id, name }: Editor) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/editors/${id}`),
    onSuccess: () => toast.success(t("editors.removed", { name })),
    onSettled: () => client.invalidateQueries(editorsQuery),
  });
}

export function useResetPassword({ id }: Editor) {
  return useMutation({
    mutationFn: (reset: { password: string }) => api.put(`/editors/${id}/password`, reset),
    meta: { showsOwnError: true },
    onSuccess: () => toast.success(t("editors.wasReset")),
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: ({ currentPassword, password }: PasswordChange) => api.put("/password", { currentPassword, password }),
    meta: { showsOwnError: true },
    onSuccess: () => toast.success(t("editors.own.changed")),
  });
}
