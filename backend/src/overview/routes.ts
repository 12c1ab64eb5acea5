import { type CityDate, cityDateOf } from "@machiayumi/contract";
import { dayRangeSchema, type Headlines, meanSteps } from "@machiayumi/contract/admin/overview";
import { exportSchema, sendCsv } from "../admin/csv.ts";
import { recordAudit } from "../audit/record.ts";
import type { Database } from "../database/database.ts";
import type { Routes } from "../parts.ts";
import { listWalkersForReview } from "../review/queries.ts";
import { countDay, listDayTotals } from "./day-totals.ts";

const CSV_HEADINGS = {
  ja: ["日付", "歩いた人数", "平均歩数", "合計歩数"],
  en: ["Date", "Active walkers", "Mean steps", "Total steps"],
};

async function getHeadlines(database: Database, date: CityDate): Promise<Headlines> {
  const [today, { walkerCount }, flagged] = await Promise.all([
    countDay(database, date),
    database
      .selectFrom("walkers")
      .select(({ fn }) => fn.countAll<number>().as("walkerCount"))
      .executeTakeFirstOrThrow(),
    listWalkersForReview(database, { show: "flagged" }, { days: { from: date, to: date }, limit: 0, offset: 0 }),
  ]);
  return { today, walkerCount, flaggedCount: flagged.total };
}

export const overviewRoutes: Routes = async (server, { database, clock }) => {
  const today = () => cityDateOf(clock.now());

  server.get("/overview", () => getHeadlines(database, today()));

  server.get("/overview/days", { schema: { querystring: dayRangeSchema } }, ({ query }) =>
    listDayTotals(database, query, today()),
  );

  const schema = { querystring: dayRangeSchema, body: exportSchema };
  server.post("/overview/days.csv", { schema }, async ({ editor, query, body }, reply) => {
    const days = await listDayTotals(database, query, today());
    const subject = `${query.from} – ${query.to}`;
    await recordAudit(database, { editor, now: clock.now() }, { action: "totals_exported", subject });
    const rows = days.map((day) => [day.date, day.walkers, meanSteps(day), day.steps]);
    return sendCsv(reply, [CSV_HEADINGS[body.language], ...rows]);
  });
};
