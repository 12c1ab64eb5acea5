import { beforeEach, expect, it, vi } from "vitest";
import { TODAY } from "../../test/clock.ts";
import { createBoardCache } from "../board-cache.ts";

const neverFinishes = () => new Promise(() => {});
let read, boardAt;

beforeEach(() => {
  read = vi.fn().mockResolvedValueOnce("first").mockResolvedValue("second");
  const cache = createBoardCache(read);
  boardAt = (seconds) => cache(TODAY, seconds * 1000);
});

it("reads once for all who ask together", async () => {
  expect(await Promise.all([boardAt(0), boardAt(0), boardAt(1)])).toEqual(["first", "first", "first"]);
});

it("does not read again for five seconds", async () => {
  await boardAt(0);
  await boardAt(4.9);

  expect(read).toHaveBeenCalledOnce();
});

it("serves the old board while it reads the next", async () => {
  await boardAt(0);

  expect(await boardAt(5)).toBe("first");
  expect(await boardAt(5.1)).toBe("second");
});

it("makes the caller wait rather than serve a board ten seconds old", async () => {
  await boardAt(0);

  expect(await boardAt(10)).toBe("second");
});

it("reads again after the clock is put back", async () => {
  await boardAt(3600);

  expect(await boardAt(0)).toBe("second");
});

it("adds no second reading to a slow one", async () => {
  await boardAt(0);
  read.mockImplementation(neverFinishes);

  void boardAt(5);
  void boardAt(14);

  expect(read).toHaveBeenCalledTimes(2);
});

it("gives up on a reading that hangs", async () => {
  await boardAt(0);
  read.mockImplementationOnce(neverFinishes);
  await boardAt(5);

  expect(await boardAt(15)).toBe("second");
});

it("tries again after a failed reading", async () => {
  await boardAt(0);
  read.mockRejectedValueOnce(new Error("connection lost"));

  await expect(boardAt(10)).rejects.toThrow("connection lost");
  expect(await boardAt(10)).toBe("second");
});
