import { offsetPosition } from "@machiayumi/contract";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { displayPicture, openArTab, openArView, phoneAtArSpot, southOfSpot, startAr } from "@/test/ar";
import { aSpot } from "@/test/examples";
import { happen, press, restartApp, TAB } from "@/test/open-app";

const SAFETY = "Stop walking and check your surroundings";
const FOUND = "Tap the picture to read its story";
const CENTRED = {
  opacity: 1,
  transform: [{ translateX: expect.closeTo(0, -1) }, { translateY: expect.closeTo(0, -1) }, expect.anything()],
};

const styleOf = (testId) => getAnimatedStyle(screen.getByTestId(testId));
const shutter = () => screen.getByRole("button", { name: "Take a photo" });

describe("the safety overlay", () => {
  test("comes back if it was left without agreeing", async () => {
    await openArTab(phoneAtArSpot());
    await press("Start AR");
    await press("Back");
    await press("Start AR");
    expect(await screen.findByText(SAFETY)).toBeOnTheScreen();
  });

  test("is not shown twice in one session", async () => {
    await openArView(phoneAtArSpot());
    await press("Back");
    await press("Start AR");
    await screen.findByTestId("ar-frame");
    expect(screen.queryByText(SAFETY)).toBeNull();
  });

  test("is shown again after the app restarts", async () => {
    const phone = phoneAtArSpot();
    await openArView(phone);
    await restartApp(phone);
    await press("AR", TAB);
    await screen.findByRole("button", { name: "Start AR", disabled: false });
    await press("Start AR");
    expect(await screen.findByText(SAFETY)).toBeOnTheScreen();
  });
});

test("opened facing away, the artwork is hidden and an arrow shows the way", async () => {
  const phone = phoneAtArSpot({ bearingDeg: 0 });
  phone.heading.turnTo({ bearingDeg: 170 });
  await openArView(phone);
  expect(screen.getByText("Turn to your left")).toBeOnTheScreen();
  expect(styleOf("floating-artwork").opacity).toBe(0);
  await waitFor(() => expect(styleOf("pointer-arrow").opacity).toBe(1));
});

test("turning round centres the artwork", async () => {
  const phone = phoneAtArSpot({ bearingDeg: 0 });
  phone.heading.turnTo({ bearingDeg: 180 });
  await openArView(phone);
  await happen(() => phone.heading.turnTo({ bearingDeg: 0 }));
  await waitFor(() => expect(styleOf("floating-artwork")).toMatchObject(CENTRED));
  expect(styleOf("pointer-arrow").opacity).toBe(0);
});

test("an artwork with no bearing of its own appears towards the spot", async () => {
  const phone = phoneAtArSpot();
  phone.location.moveTo(offsetPosition(aSpot(), { eastM: -20 }));
  phone.heading.turnTo({ bearingDeg: 90 });
  await openArView(phone);
  await waitFor(() => expect(styleOf("floating-artwork")).toMatchObject(CENTRED));
});

test("a fix that strays past the spot and out of the radius neither closes the view nor moves the artwork", async () => {
  const phone = phoneAtArSpot();
  await openArView(phone);
  await happen(() => phone.location.moveTo(southOfSpot(-45), 50));
  expect(screen.getByText(FOUND)).toBeOnTheScreen();
  expect(shutter()).toBeEnabled();
});

test("a phone with no compass gets the artwork centred, and is told why", async () => {
  const phone = phoneAtArSpot({ bearingDeg: 200, heightM: 30 });
  phone.heading.hasCompass.set(false);
  await openArView(phone);
  await waitFor(() => expect(styleOf("floating-artwork")).toMatchObject(CENTRED));
  expect(screen.getByText(/cannot tell direction/)).toBeOnTheScreen();
});

test("a tap on the artwork opens its story", async () => {
  await openArView(phoneAtArSpot());
  await press("Picture at Brick Bridge");
  expect(await screen.findByText("The engine that hauled the coal.")).toBeOnTheScreen();
});

test.each([
  ["goes back", () => press("Back")],
  ["switches to another app", (phone) => happen(() => phone.foreground.set(false))],
])("the camera and the sensors stop when the walker %s", async (_how, leave) => {
  const phone = phoneAtArSpot();
  await openArView(phone);
  await leave(phone);
  expect(phone.camera.running.get()).toBeNull();
  expect(phone.heading.watcherCount()).toBe(0);
});

test("the shutter waits for the artwork", async () => {
  await startAr(phoneAtArSpot());
  expect(shutter()).toBeDisabled();
});

test("an artwork that does not load can be tried again", async () => {
  await startAr(phoneAtArSpot());
  await fireEvent(screen.getByTestId("artwork"), "error", { nativeEvent: { error: "Offline" } });
  await screen.findByText(/^The picture could not be loaded/);
  await press("Try again");
  await displayPicture("artwork");
  expect(await screen.findByText(FOUND)).toBeOnTheScreen();
});

test("a camera that cannot start says so", async () => {
  const phone = phoneAtArSpot();
  await openArView(phone);
  await happen(() => phone.camera.running.get().onError());
  expect(screen.getByText(/^The camera could not be started/)).toBeOnTheScreen();
  expect(shutter()).toBeDisabled();
});
