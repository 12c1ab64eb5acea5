import { HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import { screen, waitFor } from "@testing-library/react-native";
import { startRecording } from "@/domain/footprints/recording";
import { happen, openApp, press, TAB } from "@/test/open-app";
import { createWalkingPhone } from "@/test/walking-phone";

const SWITCH = "Record footprints";
const WHILE_OPEN = "Recording only while the app is open";

const toggle = () => press(SWITCH, "switch");
const findSwitch = (checked) => screen.findByRole("switch", { name: SWITCH, checked });

async function openFootprints(phone = createWalkingPhone()) {
  await openApp(phone);
  await press("Footprints", TAB);
  await screen.findByRole("switch", { name: SWITCH });
  return phone;
}

async function recordingPhone({ background = "granted" } = {}) {
  const phone = createWalkingPhone();
  phone.permissions.backgroundLocation.set(background);
  await startRecording(phone, "en");
  return phone;
}

async function whileAway(phone, event) {
  await happen(() => phone.foreground.set(false));
  await happen(event);
  await happen(() => phone.foreground.set(true));
}

describe("the switch", () => {
  test("cancelling the battery warning asks for nothing and leaves it off", async () => {
    const phone = await openFootprints();

    await toggle();
    await press("Cancel");

    expect(await findSwitch(false)).toBeOnTheScreen();
    expect(phone.permissions.prompted).not.toContain("location");
  });

  test("the battery warning is shown the first time only", async () => {
    await openFootprints();
    await toggle();
    await press("Start recording");
    await screen.findByText(/^Finding your location/);
    await toggle();
    await findSwitch(false);

    await toggle();

    expect(await screen.findByText(/^Finding your location/)).toBeOnTheScreen();
  });

  test("approximate location is explained, with the way to the settings", async () => {
    const phone = await openFootprints();
    phone.location.precisionSetting.set("approximate");

    await toggle();
    await press("Start recording");
    await screen.findByText("Precise location is needed");
    await press("Open settings");

    expect(phone.system.opened.get()).toEqual(["settings"]);
  });

  test("the one in Settings ends the walk too", async () => {
    const phone = await recordingPhone();
    await phone.stroll(0, 100);
    await openApp(phone);

    await press("Settings");
    await toggle();

    expect(await screen.findByText("Recording is off. Your walk of 100 m is saved.")).toBeOnTheScreen();
  });
});

describe("while recording", () => {
  test("the live panel follows the distance", async () => {
    const phone = await openFootprints(await recordingPhone());

    await happen(() => phone.stroll(0, 150));

    expect(await screen.findByText(/^1[34]\d m$/)).toBeOnTheScreen();
  });

  test("the live panel follows the time", async () => {
    const phone = await openFootprints(await recordingPhone());

    await happen(() => phone.clock.advance(2 * MINUTE_MS));

    expect(await screen.findByText("2 min")).toBeOnTheScreen();
  });

  test("a strip on the other tabs leads to the switch", async () => {
    await openApp(await recordingPhone());

    await press("Recording footprints, 0 m");

    expect(await findSwitch(true)).toBeOnTheScreen();
  });

  test("the notification follows a change of language", async () => {
    const phone = await recordingPhone();
    await openApp(phone);

    await press("Settings");
    await press("日本語", TAB);

    await waitFor(() => expect(phone.tracker.notification.get().title).toBe("あしあとを記録しています"));
  });

  test("withdrawing location pauses the walk and says why", async () => {
    const phone = await openFootprints(await recordingPhone());

    await whileAway(phone, () => phone.permissions.location.set("denied"));

    expect(await screen.findByText("Location is not allowed")).toBeOnTheScreen();
    expect(screen.getByText("Footprints are paused")).toBeOnTheScreen();
  });

  test("a tracker that cannot be resumed is reported", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const phone = await recordingPhone();
    jest.spyOn(phone.tracker, "start").mockRejectedValue(new Error("refused"));

    await openApp(phone);

    expect(await screen.findByText(/^Footprints are not being recorded/)).toBeOnTheScreen();
  });

  test("fixes that cannot be stored are reported", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const phone = await openFootprints(await recordingPhone());
    await phone.db.read("CREATE TRIGGER full BEFORE INSERT ON walk_points BEGIN SELECT RAISE(FAIL, 'full'); END");

    await happen(() => phone.stroll(0, 5));

    expect(await screen.findByText(/^Footprints are not being recorded/)).toBeOnTheScreen();
  });

  test("six hours turn the switch off even when no fix comes", async () => {
    const phone = await openFootprints(await recordingPhone());

    await happen(() => phone.clock.advance(6 * HOUR_MS));

    expect(await findSwitch(false)).toBeOnTheScreen();
  });
});

describe("without background location", () => {
  test("only what is walked with the app open counts", async () => {
    const phone = await openFootprints(await recordingPhone({ background: "denied" }));
    await screen.findByText(WHILE_OPEN);

    await happen(() => phone.stroll(0, 100));
    await whileAway(phone, () => phone.stroll(100, 900));
    await happen(() => phone.stroll(900, 1000));
    await toggle();

    expect(await screen.findByText("Recording is off. Your walk of 200 m is saved.")).toBeOnTheScreen();
  });

  test("allowing it meanwhile starts the tracker and removes the banner", async () => {
    const phone = await openFootprints(await recordingPhone({ background: "denied" }));
    await screen.findByText(WHILE_OPEN);

    await whileAway(phone, () => phone.permissions.backgroundLocation.set("granted"));

    await waitFor(() => expect(screen.queryByText(WHILE_OPEN)).toBeNull());
    expect(phone.tracker.isRunning()).toBe(true);
  });
});

describe("a walk left on by an app that was killed seven hours ago", () => {
  async function openItsDetail() {
    const phone = await recordingPhone();
    await phone.stroll(0, 600);
    phone.clock.advance(7 * HOUR_MS);
    await openFootprints(phone);
    await press("Wed, Mar 10, 600 m, 8 min, 09:00 – 09:08");
  }

  test("it is finished at launch, and its detail says why", async () => {
    await openItsDetail();

    expect(await screen.findByText(/^Recording stopped by itself/)).toBeOnTheScreen();
  });

  test("deleting it returns to the empty tab", async () => {
    await openItsDetail();

    await press("Delete this walk");
    await press("Delete");

    expect(await screen.findByText("Keep your walks on the map")).toBeOnTheScreen();
  });
});
