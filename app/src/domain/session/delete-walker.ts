import { createApi } from "@/api/client";
import { deleteDevice } from "@/api/device";
import type { SecureStore } from "@/services/secure-store";
import { oneAtATime } from "@/utils/one-at-a-time";
import { findIdentity, saveIdentity, withIdentityLocked, type Identity } from "./identity";
import type { Session } from "./session";

function updateIdentity(store: SecureStore, change: (identity: Identity) => Partial<Identity>): Promise<void> {
  return withIdentityLocked(store, async () => {
    const identity = await findIdentity(store);
    if (!identity) throw new Error("The walker's id is missing.");
    await saveIdentity(store, { ...identity, ...change(identity) });
  });
}

/** Commits to the deletion in one write. Opening the next session clears the phone, and its sync tells the server. */
export async function deleteWalker(session: Session): Promise<void> {
  await updateIdentity(session.secureStore, ({ deviceId, deletedIds }) => ({
    deviceId: session.system.randomUuid(),
    installedAt: session.clock.now(),
    deletedIds: [...deletedIds, deviceId],
    erasing: true,
  }));
  session.end();
}

export const sendDeletions = oneAtATime(async ({ secureStore, http }: Session) => {
  const identity = await findIdentity(secureStore);
  for (const deletedId of identity?.deletedIds ?? []) {
    await deleteDevice(createApi(http, deletedId), deletedId);
    await updateIdentity(secureStore, ({ deletedIds }) => ({
      deletedIds: deletedIds.filter((id) => id !== deletedId),
    }));
  }
});
