import { offsetPosition, SECOND_MS } from "@machiayumi/contract";
import { screen } from "@testing-library/react-native";
import { FIX_WAIT_MS } from "@/domain/position/wait-for-fix";
import { happen, openApp, press } from "@/test/open-app";
import { BRIDGE, phoneInRally, postsFrom } from "@/test/rally";
import { openScanner, scan } from "@/test/scanning";

async function scanningInRally(fields) {
  const phone = phoneInRally(fields);
  await openApp(phone);
  await openScanner();
  return phone;
}

describe("the scanner", () => {
  it("turns thirty reports of one code into one request and one message", async () => {
    const phone = await scanningInRally();

    await happen(() => Array.from({ length: 30 }, () => phone.camera.showCode("app:campaign:c1")));

    expect(await screen.findAllByText("Stamp collected")).toHaveLength(1);
    expect(postsFrom(phone)).toHaveLength(1);
  });

  it("knocks as the stamp lands", async () => {
    const phone = await scanningInRally();
    await scan(phone, "app:campaign:c1");
    await screen.findByText("Stamp collected");

    await happen(() => phone.clock.advance(SECOND_MS));

    expect(phone.haptics.felt).toEqual(["knock"]);
  });

  it("works again after the walker has left and come back", async () => {
    const phone = await scanningInRally();
    await scan(phone, "app:spot:s1");
    await press("Close");
    await press("Back");
    await openScanner();

    await scan(phone, "app:spot:s2");

    expect(await screen.findByRole("heading", { name: "Lighthouse" })).toBeOnTheScreen();
  });

  it("goes on scanning after an unrelated code", async () => {
    const phone = await scanningInRally();
    await scan(phone, "https://example.com/");
    await screen.findByText("Not an app code");

    await scan(phone, "app:spot:s1");

    expect(await screen.findByRole("heading", { name: "Brick Bridge" })).toBeOnTheScreen();
  });

  it("names the nearest spot and its distance to a walker who is too far", async () => {
    const phone = await scanningInRally();
    phone.location.moveTo(offsetPosition(BRIDGE, { northM: 420 }));

    await scan(phone, "app:campaign:c1");

    expect(await screen.findByText(/^The nearest spot, Brick Bridge, is 420 m away/)).toBeOnTheScreen();
  });

  it.each([
    [{ startsAt: "2027-03-15" }, "Stamp rally starts on Mon, Mar 15."],
    [{ endsAt: "2027-03-09" }, "Stamp rally ended on Tue, Mar 9."],
    [{ id: "another" }, "Campaign not found"],
  ])("answers the code of a campaign with %j by saying %j", async (fields, words) => {
    const phone = await scanningInRally(fields);

    await scan(phone, "app:campaign:c1");

    expect(await screen.findByText(words)).toBeOnTheScreen();
  });

  it("stops waiting for a position that stays rough", async () => {
    const phone = await scanningInRally();
    phone.location.moveTo(BRIDGE, 150);
    await scan(phone, "app:campaign:c1");

    await happen(() => phone.clock.advance(FIX_WAIT_MS));

    expect(await screen.findByText("Your location is not precise enough")).toBeOnTheScreen();
  });

  it("retries a check-in that failed offline, with no second scan", async () => {
    const phone = await scanningInRally();
    await happen(() => phone.online.set(false));
    await scan(phone, "app:campaign:c1");
    await screen.findByText("Offline – try again later");
    await happen(() => phone.online.set(true));

    await press("Try again");

    expect(await screen.findByText("Stamp collected")).toBeOnTheScreen();
  });

  it("leads to the settings when location is refused", async () => {
    const phone = await scanningInRally();
    phone.permissions.answerWith(() => false);
    await scan(phone, "app:campaign:c1");

    await press("Open settings");

    expect(phone.system.opened.get()).toEqual(["settings"]);
  });

  it("leads to the settings when the camera is refused", async () => {
    const phone = phoneInRally();
    phone.permissions.answerWith((name) => name !== "camera");
    await openApp(phone);
    await press("Scan a QR code");

    await press("Open settings");

    expect(phone.system.opened.get()).toEqual(["settings"]);
  });

  it("lights the torch", async () => {
    const phone = await scanningInRally();

    await press("Torch", "switch");

    expect(phone.camera.running.get()).toMatchObject({ torch: true });
  });

  it("lets go of the camera in the background", async () => {
    const phone = await scanningInRally();

    await happen(() => phone.foreground.set(false));

    expect(phone.camera.running.get()).toBeNull();
  });

  it("starts a failed camera again on request", async () => {
    const phone = await scanningInRally();
    await happen(() => phone.camera.running.get().onError());

    await press("Try again");

    expect(phone.camera.running.get()).not.toBeNull();
  });
});
