import { expect, it } from "vitest";
import { readSettings } from "../settings.ts";

const DATABASE_URL = "postgres://city:secret@localhost/machiayumi";

it("needs only the database's address", () => {
  expect(readSettings({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 4000,
    trustedProxies: [],
    rateLimitPerMinute: 600,
  });
});

it("takes a blank variable as unset", () => {
  expect(readSettings({ DATABASE_URL, PORT: "", PUSH_GATEWAY_URL: "" })).toEqual(readSettings({ DATABASE_URL }));
});

it("reads a list of proxies", () => {
  const { trustedProxies } = readSettings({ DATABASE_URL, TRUST_PROXY: "loopback, 10.0.0.0/8" });

  expect(trustedProxies).toEqual(["loopback", "10.0.0.0/8"]);
});

it.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "localhost"],
  ["PORT", "eighty"],
  ["TRUST_PROXY", "true"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["PUSH_GATEWAY_URL", "gateway:8088"],
  ["PUSH_GATEWAY_URL", "https://city:secret@push.example"],
  ["PUSH_GATEWAY_TOKEN", "two words"],
])("says what %s should be when it is %s", (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(`Set ${name} to `);
});
