import { screen } from "@testing-library/react-native";
import { happen, openApp, press, restartApp, TAB } from "@/test/open-app";
import { phoneInRally } from "@/test/rally";
import { openScanner, scan } from "@/test/scanning";
import { at, createTestPhone } from "@/test/test-phone";

async function detailOfRally(fields) {
  const phone = phoneInRally(fields);
  await openApp(phone);
  await press(/Stamp rally/);
  return phone;
}

async function stampTheBridge(phone) {
  await openScanner("Check in with a QR code");
  await scan(phone, "app:campaign:c1");
  await press("See my stamp card");
}

describe("the Campaigns tab", () => {
  it("shows a running campaign's days left and what is left to do", async () => {
    const phone = phoneInRally({ requiredSteps: 5000 });
    await openApp(phone);
    await happen(() => phone.walk(1200));

    await press("Campaigns", TAB);

    const card = await screen.findByRole("button", { name: /21 days left.*Mon, Mar 1 – Wed, Mar 31/ });
    expect(card).toHaveTextContent(/3,800 steps and 2 stamps to go/);
  });

  it.each([
    [true, "No campaign is running"],
    [false, "Not downloaded yet"],
  ])("with nothing to list, and online %s, says %j", async (isOnline, words) => {
    const phone = createTestPhone();
    phone.online.set(isOnline);
    await openApp(phone);

    await press("Campaigns", TAB);

    expect(await screen.findByText(words)).toBeOnTheScreen();
  });
});

describe("a campaign's detail", () => {
  it("shows the distance to an open spot once a check-in has obtained location", async () => {
    const phone = await detailOfRally();

    await stampTheBridge(phone);

    expect(await screen.findByRole("button", { name: "Lighthouse, not stamped, 1.20 km from me" })).toBeOnTheScreen();
  });

  it("shows a dated stamp after a restart with no connection", async () => {
    const phone = await detailOfRally();
    await stampTheBridge(phone);
    await happen(() => phone.online.set(false));

    await restartApp(phone);
    await press(/Stamp rally/);

    expect(await screen.findByRole("button", { name: "Brick Bridge, stamped on Mar 10" })).toBeOnTheScreen();
  });

  it("offers entry only once the last step has been walked", async () => {
    const phone = await detailOfRally({ requiredCheckins: [], requiredSteps: 5000 });
    await happen(() => phone.walk(4999));
    await screen.findByText("1 step to go");
    expect(screen.queryByRole("button", { name: "Enter the draw" })).toBeNull();

    await happen(() => phone.walk(1));

    expect(await screen.findByRole("button", { name: "Enter the draw" })).toBeOnTheScreen();
  });

  it.each([
    ["2027-04-07T23:59", "You qualify! Enter by Wed, Apr 7"],
    ["2027-04-08T00:00", "Entry has closed"],
  ])("at %s, after March's campaign, says %j", async (time, words) => {
    const phone = await detailOfRally({ requiredCheckins: [] });

    await happen(() => phone.clock.set(at(time)));

    expect(await screen.findByText(words)).toBeOnTheScreen();
  });

  it("says so when the city withdraws the campaign", async () => {
    const phone = await detailOfRally();
    phone.server.withdraw("campaigns", "c1");

    await happen(() => phone.clock.set(at("2027-03-10T10:00")));

    expect(await screen.findByText("This campaign is no longer available")).toBeOnTheScreen();
  });
});
