import type { Credentials, Editor } from "@machiayumi/contract/admin/editors";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { api } from "@/api/client";
import { isSignedOut, sessionQuery } from "@/api/session";

export function useSignIn() {
  const client = useQueryClient();

  return useMutation({
    mutationFn: async (credentials: Credentials) => (await api.post<Editor>("/session", credentials)).data,
    meta: { showsOwnError: true },
    onSuccess(editor) {
      client.setQueryData(sessionQuery.queryKey, { editor, expired: false });
      void client.invalidateQueries();
    },
  });
}

/** Loads the back office afresh, so that nothing one editor saw stays in memory for the next. */
export function startAfresh() {
  location.replace(import.meta.env.BASE_URL);
}

async function endSession() {
  try {
    await api.delete("/session");
  } catch (error) {
    if (!isSignedOut(error)) throw error;
  }
}

export function useSignOut() {
  return useMutation({ mutationFn: endSession, meta: { showsOwnError: true }, onSuccess: startAfresh });
}
