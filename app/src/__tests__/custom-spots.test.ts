import { city } from "@machiayumi/contract";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { saveCustomSpot } from "@/domain/map/custom-spots";
import { aCustomSpot, eastOfCentre } from "@/test/map";
import { happen, press, restartApp, TAB } from "@/test/open-app";
import { openMap } from "@/test/open-map";
import { createTestPhone } from "@/test/test-phone";

const TIP = "Touch and hold the map to save a spot.";

const typeName = async (name) => userEvent.paste(await screen.findByLabelText("Name"), name);

let phone;
beforeEach(async () => {
  phone = createTestPhone();
  await openMap(phone);
});

async function openBench() {
  const bench = aCustomSpot(phone);
  await happen(() => saveCustomSpot(phone, bench));
  await waitFor(() => expect(phone.map.markers()).toHaveLength(1));
  await happen(() => phone.map.shown().onPressMarker(bench.id));
}

test("the tip about the long press stays away once it is closed", async () => {
  await screen.findByText(TIP);
  await press("Close");
  await restartApp(phone);
  await press("Map", TAB);
  await happen();
  expect(screen.queryByText(TIP)).not.toBeOnTheScreen();
});

test("a spot can be added with plain taps", async () => {
  await press("Add");
  await happen(() => phone.map.tap(eastOfCentre(50)));
  await typeName("Pond");
  await press("Save");
  await waitFor(() => expect(phone.map.markers()).toMatchObject([eastOfCentre(50)]));
});

test("a spot can be added without touching the map", async () => {
  await press("Add");
  await press("Use my location");
  await typeName("Here");
  await press("Save");
  await waitFor(() => expect(phone.map.markers()).toMatchObject([city.centre]));
});

test("a name that is too long is explained beside its field", async () => {
  await happen(() => phone.map.longPress(city.centre));
  await typeName("a".repeat(31));
  await press("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent("Use 30 characters or fewer.");
});

test("closing the form asks first, and keeps what was typed", async () => {
  await happen(() => phone.map.longPress(city.centre));
  await typeName("Pond");
  await press("Close");
  await press("Keep editing");
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Pond");
});

test("a save that fails is reported, and keeps what was typed", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  await happen(() => phone.map.longPress(city.centre));
  await typeName("Pond");
  await phone.db.read("PRAGMA query_only = ON");
  await press("Save");
  expect(await screen.findByText(/That did not work/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pond");
});

test("an edit shows at once", async () => {
  await openBench();
  await press("Edit");
  await typeName("Shady bench");
  await press("Save");
  expect(await screen.findByRole("heading", { name: "Shady bench" })).toBeOnTheScreen();
});

test("a deleted spot leaves the map", async () => {
  await openBench();
  await press("Delete");
  await screen.findByText("Delete “Bench”?");
  await press("Delete");
  await waitFor(() => expect(phone.map.shown()).toMatchObject({ markers: [], featuredMarker: undefined }));
});
