import { MINUTE_MS } from "@machiayumi/contract";
import { expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { chargeAttempt, deleteExpiredAttempts, refundAttempt } from "../throttle.ts";

const backend = setUpBackend();
const desk = { email: "hanako@example.jp", address: "city-hall" };

/** Makes failed attempts, and returns how many were let through. */
async function admitted(attempts, sourceOf = () => desk) {
  const charges = Array.from({ length: attempts }, (_, index) =>
    chargeAttempt(backend.database, sourceOf(index), backend.clock.now()),
  );
  return (await Promise.allSettled(charges)).filter(({ status }) => status === "fulfilled").length;
}

it("admits five attempts for one editor from one address", async () => {
  expect(await admitted(8)).toBe(5);
});

it("admits thirty for one editor from any number of addresses", async () => {
  expect(await admitted(40, (index) => ({ ...desk, address: `address-${index}` }))).toBe(30);
});

it("admits a hundred from one address for any number of editors", async () => {
  expect(await admitted(110, (index) => ({ ...desk, email: `${index}@example.jp` }))).toBe(100);
});

it("does not let one address lock an editor out of another", async () => {
  await admitted(50, () => ({ ...desk, address: "elsewhere" }));
  expect(await admitted(1)).toBe(1);
});

it("starts again after fifteen minutes, whatever was tried meanwhile", async () => {
  await admitted(5);
  backend.clock.advance(14 * MINUTE_MS);
  expect(await admitted(1)).toBe(0);
  backend.clock.advance(MINUTE_MS);
  expect(await admitted(8)).toBe(5);
});

it("starts again after the right password", async () => {
  await admitted(5);
  await refundAttempt(backend.database, desk);
  expect(await admitted(8)).toBe(5);
});

it("sweeps away only the counts that have run out", async () => {
  await admitted(1, () => ({ email: "earlier@example.jp", address: "earlier" }));
  backend.clock.advance(15 * MINUTE_MS);
  await admitted(1);
  await deleteExpiredAttempts(backend.database, backend.clock.now());
  const kept = await backend.database.selectFrom("passwordAttempts").select("email").execute();
  expect(new Set(kept.map(({ email }) => email))).toEqual(new Set(["*", desk.email]));
});
