import { addDays, periodRange, PERIODS } from "@machiayumi/contract";
import * as fc from "fast-check";
import { sql } from "kysely";
import { expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { addWalker } from "../../test/walkers.ts";

const backend = setUpBackend();

// Few distinct counts make many ties, and twelve days reach into the previous week and month.
const upload = fc.record({ daysAgo: fc.oneof(fc.constant(0), fc.nat(11)), steps: fc.nat(8).map((n) => n * 500) });
const walker = fc.record({
  rankingOptOut: fc.nat(15).map((n) => n === 7),
  uploads: fc.array(upload, { minLength: 1, maxLength: 4 }),
});
const town = fc.oneof(fc.array(walker, { minLength: 1 }), fc.array(walker, { minLength: 140, maxLength: 150 }));

async function rankWithSql(period) {
  const { from, to } = periodRange(period, TODAY);
  const { rows } = await sql`
    select id, sum(steps) as steps, rank() over (order by sum(steps) desc)
    from daily_steps join walkers on id = walker_id
    where date between ${from} and ${to} and not ranking_opt_out
    group by id having sum(steps) > 0
    order by rank
  `.execute(backend.database);
  return rows;
}

async function uploadAllAtOnce({ rankingOptOut, uploads }) {
  const phone = await addWalker(backend, { rankingOptOut });
  await Promise.all(uploads.map(({ daysAgo, steps }) => phone.upload(addDays(TODAY, -daysAgo), steps)));
  return phone;
}

it("ranks as SQL's RANK() over the days does, after any racing uploads", async () => {
  const placeOf = ({ rank, steps }) => ({ rank, steps });

  await fc.assert(
    fc.asyncProperty(town, async (walkers) => {
      await backend.database.deleteFrom("walkers").execute();
      const phones = await Promise.all(walkers.map(uploadAllAtOnce));
      backend.clock.advance(10_000);

      for (const period of PERIODS) {
        const expected = await rankWithSql(period);
        for (const phone of phones.slice(0, 15)) {
          const { entries, walkerCount } = (await phone.get(`/ranking?period=${period}`)).json();

          expect(walkerCount).toBe(expected.length);
          expect(entries.slice(0, 100).map(placeOf)).toEqual(expected.slice(0, 100).map(placeOf));
          expect(entries.filter(({ isMe }) => isMe).map(placeOf)).toEqual(
            expected.filter(({ id }) => id === phone.walkerId).map(placeOf),
          );
        }
      }
    }),
    { numRuns: 8 },
  );
});
