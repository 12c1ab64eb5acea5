import { screen } from "@testing-library/react-native";
import { openArTab, openArView, phoneAtArSpot, southOfSpot, takePhoto } from "@/test/ar";
import { press } from "@/test/open-app";

test("AR distance gate", async () => {
  const phone = phoneAtArSpot();
  phone.location.moveTo(southOfSpot(200));

  await openArTab(phone);

  expect(await screen.findByText("200 m")).toBeOnTheScreen();
  expect(screen.getByText("north")).toBeOnTheScreen();
  expect(screen.getByText("Come within 30 m to start")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start AR" })).toBeDisabled();
});

test("AR permission", async () => {
  const phone = phoneAtArSpot();
  phone.permissions.camera.set("denied");

  await openArTab(phone);

  expect(await screen.findByText("The camera is not allowed")).toBeOnTheScreen();
  expect(screen.getByText("AR uses the camera to lay the picture over the view.")).toBeOnTheScreen();
  await press("Open settings");
  expect(phone.system.opened.get()).toEqual(["settings"]);
});

test("AR photo", async () => {
  const phone = phoneAtArSpot();
  await openArView(phone);

  await takePhoto();

  expect(await screen.findByText("Saved to your gallery")).toBeOnTheScreen();
  expect(phone.gallery.photos.get()).toEqual([expect.stringContaining("composite")]);
});
