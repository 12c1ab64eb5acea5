import { type CityDate, SECOND_MS } from "@machiayumi/contract";
import type { Board } from "./standings.ts";

const REFRESH_AFTER_MS = 5 * SECOND_MS;
const BOARD_MAX_AGE_MS = 10 * SECOND_MS;

interface Reading {
  from: CityDate;
  startedAt: number;
  board: Promise<Board>;
}

/**
 * Keeps one period's board in this process. Nothing runs while nobody asks. Under steady traffic the next board is read
 * in the background, so nobody waits for it, and one that has reached the maximum age is never served.
 */
export function createBoardCache(read: (from: CityDate) => Promise<Board>) {
  let finished: Reading | undefined;
  let latest: Reading | undefined;

  function startReading(from: CityDate, startedAt: number): Reading {
    const reading = { from, startedAt, board: read(from) };
    reading.board.then(
      () => (finished = reading),
      // The next call tries again. The error goes to whoever had to wait for this reading.
      () => (latest = finished),
    );
    return reading;
  }

  return (from: CityDate, now: number): Promise<Board> => {
    const isYoungerThan = (reading: Reading, ageMs: number) =>
      reading.from === from && Math.abs(now - reading.startedAt) < ageMs;

    const isReading = latest !== finished;
    if (!latest || !isYoungerThan(latest, isReading ? BOARD_MAX_AGE_MS : REFRESH_AFTER_MS)) {
      latest = startReading(from, now);
    }
    return finished && isYoungerThan(finished, BOARD_MAX_AGE_MS) ? finished.board : latest.board;
  };
}
