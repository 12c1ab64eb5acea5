import { pathLengthM } from "@machiayumi/contract";
import { screen, waitFor } from "@testing-library/react-native";
import { happen, openApp, press, TAB } from "@/test/open-app";
import { createWalkingPhone } from "@/test/walking-phone";

test("Footprint recording", async () => {
  const phone = createWalkingPhone();
  await openApp(phone);
  await press("Footprints", TAB);
  await press("Record footprints", "switch");
  await press("Start recording");
  await screen.findByText("Recording footprints");

  await happen(() => phone.foreground.set(false));
  await happen(() => phone.stroll(0, 1000));
  await happen(() => phone.foreground.set(true));
  await press("Record footprints", "switch");

  await press("Wed, Mar 10, 1.00 km, 13 min, 09:00 – 09:13");
  await waitFor(() => expect(phone.map.lines()).toHaveLength(1));
  expect(phone.map.lines()[0].stretches.map(pathLengthM)).toEqual([expect.closeTo(1000, 0)]);
});
