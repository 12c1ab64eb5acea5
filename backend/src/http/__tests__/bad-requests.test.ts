import { problemSchema } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { refusalOf } from "../../test/replies.ts";
import { newPhone } from "../../test/walkers.ts";

const backend = setUpBackend();

const putDevice = (body, contentType = "application/json") =>
  backend.server.inject({
    method: "PUT",
    url: "/device",
    body,
    headers: { ...newPhone(backend).headers, "content-type": contentType },
  });

describe("a body", () => {
  it.each([
    ["empty", ""],
    ["cut short", '{"nickname":'],
    ["null", "null"],
    ["a raw NUL byte", "\u0000"],
    ["nested 30,000 deep", "[".repeat(30_000) + "]".repeat(30_000)],
    ["aimed at the prototype", '{"__proto__":{"nickname":"a"}}'],
    ["not UTF-8", Buffer.from([0x7b, 0x82, 0xa0, 0x7d])],
  ])("that is %s is an invalid request", async (_, body) => {
    expect(refusalOf(await putDevice(body))).toBe("400 invalid_request");
  });

  it("over 64 kB is too large", async () => {
    expect(refusalOf(await putDevice(JSON.stringify({ nickname: "a".repeat(66_000) })))).toBe("413 body_too_large");
  });

  it.each(["text/plain", "application/x-www-form-urlencoded", "nonsense"])("sent as %s is refused", async (type) => {
    expect(refusalOf(await putDevice("{}", type))).toBe("415 unsupported_media_type");
  });

  it("has each of its faults named", async () => {
    const reply = await putDevice(JSON.stringify({ nickname: "うみ", rankingOptOut: false, push: { token: "t" } }));

    expect(reply.json().errors.map(({ path }) => path)).toEqual(["language", "push.platform"]);
  });
});

describe("a path", () => {
  it("that does not exist gets a problem reply", async () => {
    const reply = await backend.server.inject("/nowhere");

    expect(reply.headers["content-type"]).toMatch(/^application\/problem\+json/);
    expect(problemSchema.parse(reply.json())).toMatchObject({ title: "Not Found", status: 404, code: "not_found" });
  });

  it.each([
    ["badly escaped", "%E3%8"],
    ["too long", "9".repeat(500)],
  ])("that is %s is an invalid request", async (_, date) => {
    expect(refusalOf(await newPhone(backend).upload(date, 1))).toBe("400 invalid_request");
  });
});

describe("the bearer", () => {
  it.each([
    ["GET", "/content"],
    ["GET", "/ranking?period=day"],
    ["GET", "/device"],
    ["PUT", "/device"],
    ["DELETE", "/device/1"],
    ["PUT", "/steps/2027-03-10"],
  ])("is needed for %s %s", async (method, url) => {
    expect(refusalOf(await backend.server.inject({ method, url }))).toBe("401 unauthorized");
  });

  it.each(["", "undefined", "null"])("cannot be '%s'", async (deviceId) => {
    expect(refusalOf(await newPhone(backend, deviceId).get("/content"))).toBe("401 unauthorized");
  });
});

describe("a fault in the server", () => {
  it("is told to the log and not to the caller", async () => {
    backend.server.get("/faulty", () => {
      throw new Error("a private detail");
    });

    const reply = await backend.server.inject("/faulty");

    expect(refusalOf(reply)).toBe("500 internal_error");
    expect(reply.body).not.toContain("a private detail");
    expect(backend.logLines.join()).toContain("a private detail");
  });
});
