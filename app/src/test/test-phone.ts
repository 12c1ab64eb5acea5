import { instantOfCityDateTime, type Language } from "@machiayumi/contract";
import { finishOnboarding } from "@/domain/profile/profile";
import { openSession } from "@/domain/session/open-session";
import type { Session } from "@/domain/session/session";
import { createDatabase } from "@/storage/database";
import { createFakeServer } from "./fake-server";
import { forgetfulMemory } from "./fakes/memory";
import { createFakePhone } from "./fakes/phone";
import { openNodeSqlite } from "./node-sqlite";

/** A Wednesday. */
export const TODAY = "2027-03-10";

/** An instant from the city's wall clock, such as "2027-03-10T23:50". */
export const at = instantOfCityDateTime;

export const emptyDatabase = () => createDatabase(async () => openNodeSqlite());

/** A fake phone with the app freshly installed, real SQLite, and a fake server. It is the app's `Services`. */
export function createTestPhone({
  now = `${TODAY}T09:00`,
  language = "en",
  os = process.env.EXPO_OS ?? "ios",
}: { now?: string; language?: Language; os?: string } = {}) {
  const phone = createFakePhone({ os, now: at(now), language, memory: forgetfulMemory });
  const server = createFakeServer(phone.clock, phone.online);
  return { ...phone, server, http: server.http, db: emptyDatabase() };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Goes through onboarding without its screens. Each permission that the test has not already set is allowed. */
export async function onboard(phone: Omit<TestPhone, "server">): Promise<Session> {
  const session = await openSession(phone);
  for (const name of ["health", "motion", "notifications"] as const) await phone.permissions[name].request();
  await finishOnboarding(session);
  return session;
}

/** Lets all work that waits for neither the clock nor a held-up reply finish. */
export const letWorkFinish = () => new Promise((resolve) => setTimeout(resolve));
