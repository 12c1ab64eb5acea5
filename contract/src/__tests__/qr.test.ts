import * as fc from "fast-check";
import { expect, it } from "vitest";
import { appCodeText, parseAppCode } from "../qr.ts";

it.each([
  ["app:spot:s1", { kind: "spot", id: "s1" }],
  ["app:campaign:spring-2027", { kind: "campaign", id: "spring-2027" }],
  [" app:spot:s1\r\n", { kind: "spot", id: "s1" }],
])("reads %j", (text, code) => {
  expect(parseAppCode(text)).toEqual(code);
});

it.each(["", "https://example.com/app:spot:s1", "app:route:r1", "app:spot:", "app:spot:s1:x", "app:spot:../device"])(
  "does not take %j for an app code",
  (text) => {
    expect(parseAppCode(text)).toBeNull();
  },
);

it("reads back every code that it writes", async () => {
  const anyCode = fc.record({ kind: fc.constantFrom("spot", "campaign"), id: fc.stringMatching(/^[\w-]{1,64}$/) });

  await fc.assert(
    fc.property(anyCode, (code) => {
      expect(parseAppCode(appCodeText(code))).toEqual(code);
    }),
  );
});
