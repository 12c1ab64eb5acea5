import type { Editor } from "@machiayumi/contract/admin/editors";
import { queryOptions, type QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { getJson } from "./client";
import { serverProblem } from "./problems";

interface Session {
  editor: Editor;
  /** An expired session leaves its page in place behind the sign-in form, so nothing typed is lost. */
  expired: boolean;
}

async function fetchSession(): Promise<Session | null> {
  try {
    return { editor: await getJson<Editor>("/session"), expired: false };
  } catch (error) {
    if (isSignedOut(error)) return null;
    throw error;
  }
}

export const sessionQuery = queryOptions({ queryKey: ["session"], queryFn: fetchSession, staleTime: "static" });

export function isSignedOut(error: unknown): boolean {
  return serverProblem(error)?.code === "unauthorized";
}

export function markSessionExpired(client: QueryClient) {
  client.setQueryData(sessionQuery.queryKey, (session) => session && { ...session, expired: true });
}

export const SignedInEditor = createContext<Editor | null>(null);

export function useSignedInEditor(): Editor {
  const editor = use(SignedInEditor);
  if (!editor) throw new Error("useSignedInEditor needs a SessionGate above it.");
  return editor;
}
