import { expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { refusalOf } from "../../test/replies.ts";
import { newPhone } from "../../test/walkers.ts";

const backend = setUpBackend({ rateLimitPerMinute: 1, trustedProxies: ["loopback"] });

const callAsNewPhone = (forwardedFor, remoteAddress = "127.0.0.1") =>
  backend.server.inject({
    url: "/content",
    remoteAddress,
    headers: { ...newPhone(backend).headers, "x-forwarded-for": forwardedFor },
  });
const hundredPhones = (...address) => Promise.all(Array.from({ length: 100 }, () => callAsNewPhone(...address)));

it("tells a walker over their limit when to try again", async () => {
  const phone = newPhone(backend);
  await phone.get("/content");

  const reply = await phone.get("/ranking?period=day");

  expect(refusalOf(reply)).toBe("429 rate_limited");
  expect(Number(reply.headers["retry-after"])).toBeGreaterThan(0);
});

it("serves a hundred walkers at their limit behind one address", async () => {
  const replies = await hundredPhones("192.0.2.1");

  expect(replies.filter(({ statusCode }) => statusCode === 200)).toHaveLength(100);
});

it("limits an address that keeps inventing ids", async () => {
  await hundredPhones("192.0.2.1");

  expect(refusalOf(await callAsNewPhone("192.0.2.1"))).toBe("429 rate_limited");
});

it("counts the addresses behind a trusted proxy apart", async () => {
  await hundredPhones("192.0.2.1");

  expect((await callAsNewPhone("192.0.2.2")).statusCode).toBe(200);
});

it("ignores a forwarded address that did not come from a trusted proxy", async () => {
  await hundredPhones("192.0.2.1", "198.51.100.1");

  expect(refusalOf(await callAsNewPhone("192.0.2.2", "198.51.100.1"))).toBe("429 rate_limited");
});

it("never limits the health checks", async () => {
  await hundredPhones("127.0.0.1");

  expect((await backend.server.inject("/readyz")).statusCode).toBe(200);
});
