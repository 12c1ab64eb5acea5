import type { Generated } from "kysely";

declare module "../database/database.ts" {
  interface Tables {
    /** Every notice that has had its one turn, also while there was no gateway. */
    announcedNotices: { noticeId: string };
    /** The pushes still to be sent. */
    pushDeliveries: { walkerId: string; noticeId: string; attempts: Generated<number>; dueAt: Date };
  }
}
