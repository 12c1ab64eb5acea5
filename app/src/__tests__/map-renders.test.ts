import { SPOT_CATEGORIES } from "@machiayumi/contract";
import { screen, waitFor } from "@testing-library/react-native";
import compilerRuntime from "react/compiler-runtime";
import { aRoute, aSpot } from "@/test/examples";
import { eastOfCentre } from "@/test/map";
import { happen, press } from "@/test/open-app";
import { openMap } from "@/test/open-map";
import { createTestPhone } from "@/test/test-phone";

async function openMapWith(spotCount) {
  const phone = createTestPhone();
  const spots = Array.from({ length: spotCount }, (_, index) =>
    aSpot({ id: `s${index}`, category: SPOT_CATEGORIES[index % 5], ...eastOfCentre(index * 2) }),
  );
  phone.permissions.location.set("granted");
  phone.server.publish("spots", ...spots);
  phone.server.publish("routes", aRoute());
  await openMap(phone);
  await waitFor(() => expect(phone.map.markers()).toHaveLength(spotCount));
  await screen.findByText(/Touch and hold/);
  return phone;
}

async function rendersOfChipToggle(spotCount) {
  await openMapWith(spotCount);
  // Each render of a compiled component or hook begins by asking React for its cache.
  const cacheRequests = jest.spyOn(compilerRuntime, "c").mockClear();
  await press("Heritage", "checkbox");
  const renders = cacheRequests.mock.calls.length;
  await screen.unmount();
  return renders;
}

test("a chip toggle renders no more with 3,000 spots than with 40", async () => {
  const withFew = await rendersOfChipToggle(40);
  const withMany = await rendersOfChipToggle(3000);
  expect(withMany).toBeGreaterThan(0);
  expect(withMany).toBeLessThanOrEqual(withFew);
});

test("a new position sends the map no marker or line again", async () => {
  const phone = await openMapWith(40);
  const before = phone.map.shown();

  await happen(() => phone.location.moveTo(eastOfCentre(30)));

  expect(phone.map.shown().me).toMatchObject(eastOfCentre(30));
  expect(phone.map.markers()).toBe(before.markers);
  expect(phone.map.lines()).toBe(before.lines);
});

test("a measured point sends the map no marker again", async () => {
  const phone = await openMapWith(40);
  const before = phone.map.markers();

  await press("Measure");
  await happen(() => phone.map.tap(eastOfCentre(30)));

  expect(phone.map.markers()).toBe(before);
});
