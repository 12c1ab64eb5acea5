import { city } from "@machiayumi/contract";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { addCustomSpots, eastOfCentre } from "@/test/map";
import { happen, press, restartApp, TAB } from "@/test/open-app";
import { openMap } from "@/test/open-map";
import { createTestPhone } from "@/test/test-phone";

test("Custom spot", async () => {
  const phone = createTestPhone();
  const benchMarker = { pin: "bench", ...eastOfCentre(200) };
  await openMap(phone);

  await happen(() => phone.map.longPress(eastOfCentre(200)));
  await press("Bench", "radio");
  await userEvent.type(screen.getByLabelText("Name"), "Bench");
  await press("Save");

  await waitFor(() => expect(phone.map.markers()).toMatchObject([benchMarker]));
  await restartApp(phone);
  await press("Map", TAB);
  await waitFor(() => expect(phone.map.markers()).toMatchObject([benchMarker]));
  await happen(() => phone.map.shown().onPressMarker(phone.map.markers()[0].id));
  expect(await screen.findByRole("heading", { name: "Bench" })).toBeOnTheScreen();
});

test("Custom spot limit", async () => {
  const phone = createTestPhone();
  await openMap(phone);
  await happen(() => addCustomSpots(phone, 200));

  await happen(() => phone.map.longPress(city.centre));

  expect(await screen.findByText("You can keep up to 200 spots")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();
  expect(phone.map.markers()).toHaveLength(200);
});

test("Measure", async () => {
  const phone = createTestPhone();
  await openMap(phone);
  await press("Measure");

  await happen(() => phone.map.tap(city.centre));
  await happen(() => phone.map.tap({ ...city.centre, lat: city.centre.lat + 0.0045 }));

  expect(screen.getByText("500 m")).toBeOnTheScreen();
});
