import { city, offsetPosition, type ArAsset } from "@machiayumi/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { anArAsset, aSpot } from "./examples";
import { happen, openApp, press, TAB } from "./open-app";
import { createTestPhone, type TestPhone } from "./test-phone";

export const southOfSpot = (metres: number) => offsetPosition(city.centre, { northM: -metres });

/** A phone that has allowed everything, 15 m south of the only AR spot and facing it. */
export function phoneAtArSpot(asset: Partial<ArAsset> = {}): TestPhone {
  const phone = createTestPhone();
  phone.server.publish("spots", aSpot({ category: "arSpot" }));
  phone.server.publish("arAssets", anArAsset({ heightM: 1.5, ...asset }));
  for (const name of ["location", "camera", "photos"] as const) phone.permissions[name].set("granted");
  phone.location.moveTo(southOfSpot(15));
  return phone;
}

export async function openArTab(phone: TestPhone): Promise<void> {
  await openApp(phone);
  await press("AR", TAB);
  await screen.findByText("Scan a QR code");
  await happen();
}

/** Nothing is laid out or drawn in a test, so these two send the events that a phone would. */
export async function displayPicture(testId: "artwork" | "still"): Promise<void> {
  await fireEvent(await screen.findByTestId(testId), "display");
}

async function layOutFrame(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  await fireEvent(await screen.findByTestId("ar-frame"), "layout", { nativeEvent: { layout } });
}

/** Goes as far as the running camera, with the artwork still loading. */
export async function startAr(phone: TestPhone): Promise<void> {
  await openArTab(phone);
  await press("Start AR");
  await press("I have stopped");
  await layOutFrame();
}

export async function openArView(phone: TestPhone): Promise<void> {
  await startAr(phone);
  await displayPicture("artwork");
  await screen.findByText(/^(Tap the picture|Turn to|Aim|This phone cannot)/);
}

export async function takePhoto(): Promise<void> {
  await press("Take a photo");
  await displayPicture("still");
  await displayPicture("artwork");
}
