import { createApi, type Api } from "@/api/client";
import type { Services } from "@/services";
import type { Database } from "@/services/database";
import { SessionEndedError } from "@/utils/errors";
import type { Identity } from "./identity";

/** The phone's services, bound to one walker. */
export interface Session extends Services {
  deviceId: string;
  installedAt: number;
  api: Api;
  /** Cuts the session off from the server and the database, so that late work cannot bring a deleted walker back. */
  end: () => void;
}

function usableUntil(signal: AbortSignal, db: Database): Database {
  const guarded = <Result>(work: () => Promise<Result>) =>
    signal.aborted ? Promise.reject(new SessionEndedError()) : work();
  return {
    ...db,
    read: (sql, params) => guarded(() => db.read(sql, params)),
    write: (table, sql, params) => guarded(() => db.write(table, sql, params)),
    transaction: (work) => guarded(() => db.transaction(work)),
  };
}

export function createSession(services: Services, { deviceId, installedAt }: Identity): Session {
  const lifetime = new AbortController();
  return {
    ...services,
    deviceId,
    installedAt,
    db: usableUntil(lifetime.signal, services.db),
    api: createApi(services.http, deviceId, lifetime.signal),
    end: () => lifetime.abort(),
  };
}
