import type { SqlConnection } from "@/services/database";
import { createDatabase } from "@/storage/database";
import { ok, refusal, type Interference } from "./fake-server/transport";
import { openNodeSqlite } from "./node-sqlite";

/** The server acts on the call, and the phone never hears of it. */
export const loseReply: Interference = (_request, answer) => {
  answer();
  throw new Error("Network Error");
};

/** Leaves alone the calls that do not start with `start`, such as "POST". */
export function onlyFor(start: string, interference: Interference): Interference {
  return (request, answer) => (request.line.startsWith(start) ? interference(request, answer) : answer());
}

/** The ways in which a call gets no usable answer, named for `test.each`. */
export const BAD_ANSWERS: [string, Interference][] = [
  ["a 500", () => refusal("internal_error")],
  ["a 429", () => refusal("rate_limited")],
  ["a Wi-Fi sign-in page", () => ok("<html>Please sign in</html>")],
  ["a proxy's 404 page", () => ({ status: 404, data: "<html>Not found</html>" })],
  ["a lost reply", loseReply],
];

/** A real database whose writes fail once `room.writes` is used up. */
export function databaseOnSmallDisk() {
  const connection = openNodeSqlite();
  const room = { writes: Infinity };
  const run: SqlConnection["run"] = (sql, params) => {
    room.writes -= 1;
    return room.writes < 0 ? Promise.reject(new Error("The disk is full.")) : connection.run(sql, params);
  };
  return { db: createDatabase(async () => ({ ...connection, run })), room };
}
