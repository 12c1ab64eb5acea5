import { findRanking } from "@/storage/rankings";
import { createTestPhone, onboard, letWorkFinish, TODAY } from "@/test/test-phone";
import { BAD_ANSWERS } from "@/test/troubles";
import { UnreachableError } from "@/utils/errors";
import { fetchRanking } from "../fetch-ranking";

async function cityWithLeader() {
  const phone = createTestPhone();
  const setLeader = (steps) => phone.server.enrol("leader", { days: { [TODAY]: steps } });
  const cachedLeader = async () => (await findRanking(phone.db, "day")).entries[0].steps;
  setLeader(900);
  return { server: phone.server, session: await onboard(phone), setLeader, cachedLeader };
}

test("a slow, older list does not replace a newer one", async () => {
  const { server, session, setLeader, cachedLeader } = await cityWithLeader();
  const delay = Promise.withResolvers();
  server.interfere((_request, answer) => {
    const reply = answer();
    return delay.promise.then(() => reply);
  });
  const older = fetchRanking(session, "day");
  await letWorkFinish();
  server.interfere(null);
  setLeader(5000);

  const newer = fetchRanking(session, "day");
  await letWorkFinish();
  delay.resolve();
  await Promise.all([older, newer]);

  expect(await cachedLeader()).toBe(5000);
});

test.each(BAD_ANSWERS)("the cached list outlives %s", async (_name, badAnswer) => {
  const { server, session, cachedLeader } = await cityWithLeader();
  await fetchRanking(session, "day");
  server.interfere(badAnswer);

  await expect(fetchRanking(session, "day")).rejects.toThrow(UnreachableError);

  expect(await cachedLeader()).toBe(900);
});
