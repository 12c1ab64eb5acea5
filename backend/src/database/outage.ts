import { SetupError } from "../run-program.ts";

// Node's socket errors, then PostgreSQL's: connection exception, too many connections, shutting down or starting up.
const OUTAGE_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08\d{3}|53300|57P0\d)$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function errorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

/** True when PostgreSQL was out of reach, so that the same call may work later. */
export function isDatabaseOutage(error: Error): boolean {
  return OUTAGE_CODE.test(errorCode(error)) || OUTAGE_MESSAGE.test(error.message);
}

export function unreachableDatabase(error: unknown): SetupError {
  const reason = error instanceof Error && error.message ? error.message : errorCode(error);
  return new SetupError(`Cannot connect to PostgreSQL (${reason}): start it, or set DATABASE_URL to its address.`);
}
