import { happen, openApp, press, TAB } from "./open-app";
import type { TestPhone } from "./test-phone";

/** Starts the whole app and goes to the Map tab. */
export async function openMap(phone: TestPhone): Promise<void> {
  await openApp(phone);
  await press("Map", TAB);
  await happen();
}
