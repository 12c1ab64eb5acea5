import type { ProfileUpload } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

export interface Walker {
  /** When this copy of the app first ran. After a reinstall it is later than the identity's `installedAt`. */
  createdAt: number;
  onboarded: boolean;
  /** False while an id that outlived a reinstall still has to fetch its records. Nothing is sent until then. */
  restored: boolean;
  /** The profile as the server last confirmed it, or the defaults. */
  profile: ProfileUpload;
  /** What the walker has changed since. */
  pending: Partial<ProfileUpload>;
  profileSentAt: number | null;
  serverPushes: boolean;
}

export async function findWalker(sql: Sql): Promise<Walker | null> {
  const [row] = await sql.read<{ state: string }>("SELECT state FROM walker");
  return row ? (JSON.parse(row.state) as Walker) : null;
}

export async function readWalker(sql: Sql): Promise<Walker> {
  const walker = await findWalker(sql);
  if (!walker) throw new Error("No session has been opened on this database.");
  return walker;
}

export async function saveWalker(sql: Sql, walker: Walker): Promise<void> {
  await sql.write("walker", "REPLACE INTO walker (only_row, state) VALUES (1, ?)", [JSON.stringify(walker)]);
}

/** Call it inside a transaction, so that nothing comes between its read and its write. */
export async function updateWalker(sql: Sql, change: (walker: Walker) => Partial<Walker>): Promise<void> {
  const walker = await readWalker(sql);
  await saveWalker(sql, { ...walker, ...change(walker) });
}
