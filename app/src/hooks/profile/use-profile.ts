import type { Profile } from "@machiayumi/contract";
import { createContext, use } from "react";
import { changeProfile, currentProfile, finishOnboarding } from "@/domain/profile/profile";
import { syncWalker } from "@/domain/sync/sync";
import { useAction } from "@/hooks/session/use-action";
import { useStored } from "@/hooks/session/use-stored";
import { readWalker, type Walker } from "@/storage/walker";
import { logFailure } from "@/utils/errors";

export const WalkerContext = createContext<Walker | null>(null);

export function useStoredWalker(): Walker | undefined {
  return useStored("walker", [], readWalker);
}

export function useWalker(): Walker {
  const walker = use(WalkerContext);
  if (!walker) throw new Error("useWalker needs an open session above it.");
  return walker;
}

export function useProfile(): Profile {
  return currentProfile(useWalker());
}

export function useChangeProfile() {
  return useAction(async (session, change: Partial<Profile>) => {
    await changeProfile(session, change);
    syncWalker(session).catch(logFailure);
  });
}

export function useFinishOnboarding() {
  return useAction(finishOnboarding);
}
