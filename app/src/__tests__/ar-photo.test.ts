import { screen } from "@testing-library/react-native";
import { displayPicture, openArView, phoneAtArSpot, takePhoto } from "@/test/ar";
import { happen, press } from "@/test/open-app";

const SAVED = "Saved to your gallery";
const NOT_SAVED = "The photo was not saved";

test("nothing is saved until the artwork has been drawn over the still", async () => {
  const phone = phoneAtArSpot();
  await openArView(phone);
  await press("Take a photo");
  await displayPicture("still");
  await happen();
  expect(phone.gallery.photos.get()).toEqual([]);
});

test("a photo that faces away from the artwork is saved without it", async () => {
  await openArView(phoneAtArSpot({ bearingDeg: 180 }));
  await press("Take a photo");
  await displayPicture("still");
  expect(await screen.findByText(SAVED)).toBeOnTheScreen();
});

test("going back to the camera leaves no temporary files", async () => {
  const phone = phoneAtArSpot();
  await openArView(phone);
  await takePhoto();
  await screen.findByText(SAVED);
  await press("Back to the camera");
  expect([...phone.composer.files]).toEqual([]);
});

test("a still that arrives after the walker has left is removed", async () => {
  const phone = phoneAtArSpot();
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(phone.composer, "alignWithScreen").mockReturnValue(promise);
  await openArView(phone);
  await press("Take a photo");
  await press("Back");

  const remove = jest.fn();
  await happen(() => resolve({ uri: "file:///late.jpg", remove }));

  expect(remove).toHaveBeenCalled();
});

test("a photo that could not be composed is drawn afresh on retry", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const phone = phoneAtArSpot();
  jest.spyOn(phone.composer, "capture").mockRejectedValueOnce(new Error("No space left"));
  await openArView(phone);
  await takePhoto();
  await press("Try again");
  await displayPicture("still");
  await displayPicture("artwork");
  expect(await screen.findByText(SAVED)).toBeOnTheScreen();
});

describe("when the gallery refuses the photo", () => {
  let phone;

  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementation();
    phone = phoneAtArSpot();
    phone.gallery.isFull.set(true);
    await openArView(phone);
    await takePhoto();
    await screen.findByText(NOT_SAVED);
  });

  test("it stays in preview while the walker is away making room", async () => {
    await happen(() => phone.foreground.set(false));
    await happen(() => phone.foreground.set(true));
    expect(screen.getByLabelText("The photo you took")).toBeOnTheScreen();
    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  });

  test("a retry saves it once", async () => {
    phone.gallery.isFull.set(false);
    await press("Try again");
    await screen.findByText(SAVED);
    expect(phone.gallery.photos.get()).toHaveLength(1);
  });

  test("going back asks first, and cancelling keeps it", async () => {
    await press("Back");
    await press("Cancel");
    expect(screen.getByLabelText("The photo you took")).toBeOnTheScreen();
  });

  test("discarding it returns to the camera", async () => {
    await press("Back");
    await press("Discard the photo");
    expect(await screen.findByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
  });
});
