import type { SecureStore } from "@/services/secure-store";
import { createLock } from "@/utils/one-at-a-time";

/** Kept as one value, so that its parts always change together. On iOS it outlives a reinstall. */
export interface Identity {
  deviceId: string;
  installedAt: number;
  /** Ids of deleted walkers, kept until the server confirms that it has deleted them too. */
  deletedIds: string[];
  /** True from "Delete my data" until the phone has been cleared. */
  erasing: boolean;
}

const KEY = "identity";

/** The identity is read and saved in separate steps, so whatever changes it takes its turn. */
export const withIdentityLocked = createLock<SecureStore>();

export async function findIdentity(store: SecureStore): Promise<Identity | null> {
  const stored = await store.get(KEY);
  return stored === null ? null : (JSON.parse(stored) as Identity);
}

export function saveIdentity(store: SecureStore, identity: Identity): Promise<void> {
  return store.set(KEY, JSON.stringify(identity));
}
