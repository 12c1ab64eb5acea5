import { DAY_MS, MINUTE_MS } from "@machiayumi/contract";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aMilestone } from "@/test/examples";
import { happen, openApp, press, pullToRefresh, restartApp, TAB } from "@/test/open-app";
import { at, createTestPhone, onboard, TODAY } from "@/test/test-phone";

async function openAfterWalking(dailySteps, phone = createTestPhone()) {
  await onboard(phone);
  dailySteps.forEach((steps, index) => phone.walk(steps, index < dailySteps.length - 1 ? DAY_MS : 1));
  await openApp(phone);
  return phone;
}

describe("Home", () => {
  test("starts a new day at midnight with the app open, and yesterday keeps its last steps", async () => {
    const phone = await openAfterWalking([6000], createTestPhone({ now: `${TODAY}T23:50` }));

    await happen(() => {
      phone.health.add(200, at(`${TODAY}T23:59`));
      phone.clock.set(at("2027-03-11T00:02"));
    });
    await happen(() => phone.walk(70));

    expect(await screen.findByText("70 steps")).toBeOnTheScreen();
    expect(screen.getByLabelText("Wed, Mar 10, 6,200 steps")).toBeOnTheScreen();
  });

  test("shows the same count after leaving it and coming back", async () => {
    const phone = await openAfterWalking([2000]);
    for (const steps of [40, 0, 50]) await happen(() => phone.walk(steps));
    await press("Settings");
    await press("Back");
    expect(await screen.findByLabelText("Today: 2,090 steps, about 1.5 km")).toBeOnTheScreen();
  });

  test("shows a watch's steps within a minute, though the phone lay still", async () => {
    const phone = await openAfterWalking([]);
    await happen(() => {
      phone.health.add(300);
      phone.clock.advance(MINUTE_MS);
    });
    expect(await screen.findByText("300 steps")).toBeOnTheScreen();
  });

  test("does not wait for a server that never answers", async () => {
    const phone = createTestPhone();
    phone.server.interfere(() => new Promise(() => undefined));
    await openAfterWalking([1234], phone);
    expect(await screen.findByText("1,234 steps")).toBeOnTheScreen();
  });

  test("sends the steps when it is pulled down", async () => {
    const phone = await openAfterWalking([]);
    await happen(() => phone.walk(800));
    await pullToRefresh();
    await waitFor(() => expect([...phone.server.walkers.values()][0].days).toEqual({ [TODAY]: 800 }));
  });

  test("notices on return that counting was allowed in the phone's settings", async () => {
    const phone = createTestPhone();
    phone.permissions.answerWith(() => false);
    await openAfterWalking([600], phone);
    await screen.findByText("Steps are not being counted");

    await happen(() => phone.foreground.set(false));
    phone.permissions.health.set("granted");
    await happen(() => phone.foreground.set(true));

    expect(await screen.findByText("600 steps")).toBeOnTheScreen();
    expect(screen.queryByText("Steps are not being counted")).toBeNull();
  });
});

describe("Step History", () => {
  test("invites a walk when it is empty", async () => {
    await openAfterWalking([]);
    await press(/^Step History/);
    expect(await screen.findByText("No steps yet. Take a walk!")).toBeOnTheScreen();
  });

  test("totals 30 days, and averages over those since install", async () => {
    await openAfterWalking(Array(10).fill(3000));
    await press(/^Step History/);
    await press("30 days", TAB);
    expect(await screen.findByLabelText("Total, 30,000 steps")).toBeOnTheScreen();
    expect(screen.getByLabelText("Daily average, 3,000 steps")).toBeOnTheScreen();
  });

  test("says why a day above 100,000 was refused", async () => {
    await openAfterWalking([100_001]);
    await press(/^Step History/);
    expect(await screen.findByText(/does not accept a day above 100,000 steps/)).toBeOnTheScreen();
  });
});

describe("the album", () => {
  function phoneWithMilestones() {
    const phone = createTestPhone();
    const castle = aMilestone({ id: "m2", thresholdSteps: 2000, titleEn: "Castle", captionEn: "Only walls remain." });
    phone.server.publish("milestones", aMilestone({ thresholdSteps: 1000 }), castle);
    return phone;
  }

  test("celebrates several unlocks together, and only once", async () => {
    const phone = await openAfterWalking([2500], phoneWithMilestones());
    expect(await screen.findByRole("heading", { name: "You unlocked 2 new photos" })).toBeOnTheScreen();

    await press("Close");
    await restartApp(phone);

    expect(await screen.findByText("You have collected every photo")).toBeOnTheScreen();
    expect(phone.haptics.felt).toEqual(["success"]);
  });

  test("shows a locked photo's threshold and not its title", async () => {
    await openAfterWalking([400], phoneWithMilestones());
    await press(/^Photo Album, 0 \/ 2/);
    expect(await screen.findByLabelText("Locked until 1,000 steps, 600 steps to go")).toBeOnTheScreen();
    expect(screen.queryByText("Cape lighthouse")).toBeNull();
  });

  test("opens a photo full screen with no connection, and turns to the next", async () => {
    const phone = await openAfterWalking([2500], phoneWithMilestones());
    await press("See the album");
    await happen(() => phone.online.set(false));

    await press(/Cape lighthouse/);
    await press("Next photo");

    expect(await screen.findByRole("heading", { name: "Castle" })).toBeOnTheScreen();
    expect(JSON.stringify(screen.getByLabelText("Castle").props.source)).toContain("file:///kept/");
  });

  test.each([
    ["the connection returns", (phone) => phone.online.set(true)],
    ["a minute has passed", (phone) => phone.clock.advance(MINUTE_MS)],
  ])("loads a photo that failed again once %s", async (_when, recover) => {
    const phone = await openAfterWalking([2500], phoneWithMilestones());
    await press("See the album");
    await happen(() => phone.online.set(false));
    await press(/Castle/);
    await fireEvent(await screen.findByLabelText("Castle"), "error", { nativeEvent: { error: "Offline" } });
    expect(screen.queryByLabelText("Castle")).toBeNull();

    await happen(() => recover(phone));

    expect(screen.getByLabelText("Castle")).toBeOnTheScreen();
  });
});
