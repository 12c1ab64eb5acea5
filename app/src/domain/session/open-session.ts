import { randomNickname } from "@machiayumi/contract";
import type { Services } from "@/services";
import { forgetConfirmations } from "@/storage/daily-steps";
import { findWalker, saveWalker, type Walker } from "@/storage/walker";
import { erasePhone } from "./erase-phone";
import { findIdentity, saveIdentity, withIdentityLocked, type Identity } from "./identity";
import { createSession, type Session } from "./session";

function newWalker({ clock, system }: Services, { restored }: { restored: boolean }): Walker {
  return {
    createdAt: clock.now(),
    onboarded: false,
    restored,
    profile: { nickname: randomNickname(), rankingOptOut: false, language: system.preferredLanguage() },
    pending: {},
    profileSentAt: null,
    serverPushes: false,
  };
}

async function createIdentity(services: Services): Promise<Identity> {
  // Records with no id come from a backup of another phone. They are all sent again under the new id.
  const walker = (await findWalker(services.db)) ?? newWalker(services, { restored: true });
  await saveWalker(services.db, { ...walker, profileSentAt: null });
  await forgetConfirmations(services.db);

  const deviceId = services.system.randomUuid();
  const identity = { deviceId, installedAt: walker.createdAt, deletedIds: [], erasing: false };
  await saveIdentity(services.secureStore, identity);
  return identity;
}

/** Each step is safe to repeat, so a launch that is killed half-way is finished by the next. */
async function prepareWalker(services: Services): Promise<Identity> {
  const { db, secureStore } = services;
  const identity = (await findIdentity(secureStore)) ?? (await createIdentity(services));

  if (identity.erasing) {
    await erasePhone(services);
    await saveWalker(db, newWalker(services, { restored: true }));
    await saveIdentity(secureStore, { ...identity, erasing: false });
  }

  const isReinstall = (await findWalker(db)) === null;
  if (isReinstall) await saveWalker(db, newWalker(services, { restored: false }));

  return identity;
}

export async function openSession(services: Services): Promise<Session> {
  return createSession(services, await withIdentityLocked(services.secureStore, () => prepareWalker(services)));
}
