import { randomUUID } from "node:crypto";
import { addDays } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker, newPhone } from "../../test/walkers.ts";

const backend = setUpBackend();
const storedDays = async (phone) => (await phone.get("/device")).json().days;

describe("PUT /steps/{date}", () => {
  it("makes a walker of an unknown device and stores the day", async () => {
    const phone = newPhone(backend);

    await phone.upload(TODAY, 4200);

    expect(await storedDays(phone)).toEqual([{ date: TODAY, steps: 4200 }]);
  });

  it("replaces a count with a larger one", async () => {
    const phone = await addWalker(backend, { days: { [TODAY]: 3000 } });

    expect((await phone.upload(TODAY, 8000)).json()).toEqual({ date: TODAY, steps: 8000 });
  });

  it("keeps the full total when a delayed partial one arrives", async () => {
    const phone = await addWalker(backend, { days: { [TODAY]: 8000 } });

    expect((await phone.upload(TODAY, 3000)).json()).toEqual({ date: TODAY, steps: 8000 });
  });

  it.each([
    [3000, "health"],
    [9000, "motion"],
  ])("keeps the source of the larger count when motion sends %i against 8000", async (steps, source) => {
    const phone = await addWalker(backend, { days: { [TODAY]: 8000 } });

    await phone.put(`/steps/${TODAY}`, { deviceId: phone.deviceId, steps, source: "motion" });

    expect(await backend.database.selectFrom("dailySteps").select("source").execute()).toEqual([{ source }]);
  });

  it("stores every day of a new device's racing first uploads", async () => {
    const phone = newPhone(backend);

    await Promise.all(Array.from({ length: 21 }, (_, index) => phone.upload(addDays(TODAY, -index), 1000)));

    expect(await storedDays(phone)).toHaveLength(21);
  });

  it("accepts exactly 100,000 steps", async () => {
    expect((await newPhone(backend).upload(TODAY, 100_000)).statusCode).toBe(200);
  });

  it.each([100_001, 2 ** 31, Number.MAX_SAFE_INTEGER])("refuses %d steps and keeps the stored count", async (steps) => {
    const phone = await addWalker(backend, { days: { [TODAY]: 5000 } });

    expect(refusalOf(await phone.upload(TODAY, steps))).toBe("422 too_many_steps");
    expect(await storedDays(phone)).toEqual([{ date: TODAY, steps: 5000 }]);
  });

  it.each([-1, 1.5, 1e300, "900", null])("names the field when the steps are %j", async (steps) => {
    const reply = await newPhone(backend).upload(TODAY, steps);

    expect(reply.json()).toMatchObject({ status: 400, code: "invalid_request", errors: [{ path: "steps" }] });
  });

  it("refuses another device's id", async () => {
    const reply = await newPhone(backend).put(`/steps/${TODAY}`, {
      deviceId: randomUUID(),
      steps: 1,
      source: "health",
    });

    expect(refusalOf(reply)).toBe("403 wrong_device");
  });
});

describe("the upload's date", () => {
  it("cannot be a day that has not begun in the city", async () => {
    backend.clock.set("2027-03-10T23:59");

    expect(refusalOf(await newPhone(backend).upload("2027-03-11", 10))).toBe("422 future_date");
  });

  it("can be the city's new day while it is still yesterday in UTC", async () => {
    backend.clock.set("2027-03-11T00:00");

    expect((await newPhone(backend).upload("2027-03-11", 10)).statusCode).toBe(200);
  });

  it("can be 400 days ago", async () => {
    expect((await newPhone(backend).upload(addDays(TODAY, -400), 10)).statusCode).toBe(200);
  });

  it.each([addDays(TODAY, -401), "0009-03-10", "0000-01-01"])("cannot be as old as %s", async (date) => {
    expect(refusalOf(await newPhone(backend).upload(date, 10))).toBe("422 date_too_old");
  });

  it.each(["2027-02-29", "2027-13-01", "2027-3-1", "today", "2027-03-10%00"])("cannot be %s", async (date) => {
    expect(refusalOf(await newPhone(backend).upload(date, 10))).toBe("400 invalid_request");
  });
});
