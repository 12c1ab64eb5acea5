import { syncContent } from "@/domain/content/sync-content";
import { BRIDGE, phoneInRally } from "@/test/rally";
import { onboard } from "@/test/test-phone";
import { readCode } from "../read-code";

describe("a scanned code", () => {
  it("opens a cached spot with no connection", async () => {
    const phone = phoneInRally();
    const session = await onboard(phone);
    await syncContent(session);
    phone.online.set(false);

    expect(await readCode(session, "app:spot:s1")).toEqual({ kind: "spot", spot: BRIDGE });
  });

  it("fetches a spot that the phone has not heard of", async () => {
    expect(await readCode(await onboard(phoneInRally()), "app:spot:s1")).toEqual({ kind: "spot", spot: BRIDGE });
  });

  it("gives up on an unknown spot after one refresh", async () => {
    const phone = phoneInRally();

    expect(await readCode(await onboard(phone), "app:spot:s9")).toEqual({ kind: "unknown_spot" });
    expect(phone.server.requests.map(({ line }) => line)).toEqual(["GET /content"]);
  });

  it.each(["app:spot:s9", "app:campaign:c1"])("%s is not called unknown when the phone is offline", async (text) => {
    const phone = phoneInRally();
    phone.online.set(false);

    expect(await readCode(await onboard(phone), text)).toEqual({ kind: "offline" });
  });

  it.each(["https://example.com/", "", "app:spot:", "app:route:r1", "app:campaign:c1/entry"])(
    "%j is neither opened nor sent",
    async (text) => {
      const phone = phoneInRally();

      expect(await readCode(await onboard(phone), text)).toEqual({ kind: "not_app_code" });
      expect([...phone.server.requests, ...phone.system.opened.get()]).toEqual([]);
    },
  );
});
