import { DAY_MS, SECOND_MS } from "@machiayumi/contract";
import { screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { happen, openApp, press, restartApp, TAB } from "@/test/open-app";
import { createTestPhone, TODAY } from "@/test/test-phone";

function cityWith(stepsByNickname) {
  const phone = createTestPhone();
  for (const [nickname, steps] of Object.entries(stepsByNickname)) {
    phone.server.enrol(nickname, { nickname, days: { [TODAY]: steps } });
  }
  return phone;
}

async function openRanking(phone, mySteps = 0) {
  await openApp(phone);
  await happen(() => phone.walk(mySteps));
  await press(/^Ranking/);
  return phone;
}

async function optOut() {
  await press("Taking part");
  await press("Leave me out of the ranking", "switch");
  await press("Close");
}

test("my row is pinned outside the top 100, with steps not yet sent and the way up", async () => {
  const others = Object.fromEntries(Array.from({ length: 120 }, (_, index) => [`W${index}`, 5000 + index]));
  await openRanking(cityWith(others), 4964);
  expect(await screen.findByLabelText("You, No. 121, 4,964 steps, 36 steps to move up")).toBeOnTheScreen();
});

test("a period shows its dates and its number of walkers", async () => {
  await openRanking(cityWith({ Aya: 900, Ben: 700 }));
  await press("This week", TAB);
  expect(await screen.findByText("Mon, Mar 8 – Sun, Mar 14")).toBeOnTheScreen();
  expect(screen.getByText("2 walkers")).toBeOnTheScreen();
});

test("Home's button shows today's rank", async () => {
  await openRanking(cityWith({ Aya: 900 }), 500);
  await press("Back");
  expect(await screen.findByRole("button", { name: "Ranking, No. 2 today" })).toBeOnTheScreen();
});

test("an empty ranking says so", async () => {
  await openRanking(cityWith({}));
  expect(await screen.findByText("Nobody is ranked yet")).toBeOnTheScreen();
});

test("a walker who opts out leaves the list and still sees it", async () => {
  await openRanking(cityWith({ Aya: 900 }), 5000);
  await optOut();
  expect(await screen.findByLabelText("No. 1, Aya, 900 steps")).toBeOnTheScreen();
  expect(screen.getByText("You are not in the ranking")).toBeOnTheScreen();
});

test("an opt-out made offline shows as waiting until it has been sent", async () => {
  const phone = await openRanking(cityWith({}), 5000);
  await happen(() => phone.online.set(false));
  await optOut();
  expect(await screen.findByText(/^Waiting to be sent/)).toBeOnTheScreen();

  await happen(() => phone.online.set(true));

  await waitFor(() => expect(screen.queryByText(/^Waiting to be sent/)).toBeNull());
  expect([...phone.server.walkers.values()]).toMatchObject([{ rankingOptOut: true }]);
});

test("yesterday's list outlives a restart, under yesterday's date", async () => {
  const phone = await openRanking(cityWith({ Aya: 900 }), 500);
  await screen.findByText("Aya");
  await happen(() => phone.online.set(false));
  await happen(() => phone.clock.advance(DAY_MS));

  await restartApp(phone);
  await press("Ranking, See your rank");

  expect(await screen.findByText("This is the ranking for Wed, Mar 10.")).toBeOnTheScreen();
  expect(screen.getByText("Aya")).toBeOnTheScreen();
});

test("my cached row says how far it is behind Home", async () => {
  const phone = await openRanking(cityWith({ Aya: 900 }), 500);
  await screen.findByLabelText(/^You, No. 2/);
  await happen(() => phone.online.set(false));

  await happen(() => phone.walk(120));

  expect(await screen.findByText("120 steps not counted yet")).toBeOnTheScreen();
});

test("a ranking that the phone cannot store says so, and does not load for ever", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const phone = await openRanking(cityWith({ Aya: 900 }));
  await screen.findByText("Aya");
  jest.spyOn(phone.db, "write").mockRejectedValue(new Error("disk is full"));

  await press("This week", TAB);

  expect(await screen.findByText("The ranking could not be updated")).toBeOnTheScreen();
});

test("with nothing cached, a server that takes over ten seconds counts as offline", async () => {
  const phone = cityWith({});
  phone.server.interfere(() => new Promise(() => undefined));
  await openRanking(phone);
  await screen.findByRole("progressbar", { name: "Loading" });

  await happen(() => phone.clock.advance(10 * SECOND_MS));

  expect(await screen.findByText("Offline – try again later")).toBeOnTheScreen();
});

test("at 200% text on a narrow phone, a leader's row wraps and is never cut short", async () => {
  jest.spyOn(Dimensions, "get").mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 2 });
  await openRanking(cityWith({ あいうえおかきくけこさし: 100_000 }));

  const steps = await screen.findByText("100,000 steps");

  expect(steps).not.toHaveProp("numberOfLines");
  expect(steps.parent).toHaveStyle({ flexWrap: "wrap" });
});
