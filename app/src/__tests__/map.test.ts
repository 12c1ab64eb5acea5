import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { aRoute, aSpot } from "@/test/examples";
import { eastOfCentre } from "@/test/map";
import { happen, press } from "@/test/open-app";
import { openMap } from "@/test/open-map";
import { createTestPhone } from "@/test/test-phone";

const bridge = aSpot({ id: "bridge", ...eastOfCentre(420) });
const hall = aSpot({ id: "hall", nameEn: "City Hall", category: "facility", ...eastOfCentre(100) });
const library = { ...hall, id: "library", nameEn: "Library" };

function townWith(...spots) {
  const phone = createTestPhone();
  phone.permissions.location.set("granted");
  phone.server.publish("spots", ...spots);
  phone.server.publish("routes", aRoute());
  return phone;
}

const markerIds = (phone) => phone.map.markers().map(({ id }) => id);

describe("the spots", () => {
  test("a chip leaves only its category on the map", async () => {
    const phone = townWith(bridge, hall);
    await openMap(phone);
    await press("Heritage", "checkbox");
    expect(markerIds(phone)).toEqual(["bridge"]);
  });

  test("All brings every category back", async () => {
    const phone = townWith(bridge, hall);
    await openMap(phone);
    await press("Heritage", "checkbox");
    await press("All", "checkbox");
    expect(markerIds(phone)).toEqual(["bridge", "hall"]);
  });

  test("a pin opens its spot, with the distance from the walker", async () => {
    const phone = townWith(bridge);
    await openMap(phone);
    await happen(() => phone.map.shown().onPressMarker("bridge"));
    expect(await screen.findByText("420 m from me")).toBeOnTheScreen();
    expect(screen.getByText("A bridge of three arches.")).toBeOnTheScreen();
  });

  test("spots on one position open a chooser", async () => {
    const phone = townWith(hall, library);
    await openMap(phone);
    await happen(() => phone.map.shown().onPressMarker("hall"));
    await press("Library, City facility");
    expect(await screen.findByRole("heading", { name: "Library" })).toBeOnTheScreen();
  });

  test("the list speaks them from the nearest to the farthest", async () => {
    await openMap(townWith(bridge, hall));
    await press("List");
    const [first, second] = await screen.findAllByRole("button", { name: /\d m$/ });
    expect(first).toHaveAccessibleName("City Hall, City facility, 100 m");
    expect(second).toHaveAccessibleName("Brick Bridge, Heritage and culture, 420 m");
  });

  test("Show on map moves to the spot and features it", async () => {
    const phone = townWith(bridge, hall);
    await openMap(phone);
    for (const button of ["List", /^Brick Bridge/, "Show on map"]) await press(button);
    expect(phone.map.shown()).toMatchObject({
      camera: { centre: eastOfCentre(420) },
      featuredMarker: { id: "bridge" },
    });
  });

  test("a phone that has never been online says why there are none", async () => {
    const phone = townWith(bridge);
    phone.online.set(false);
    await openMap(phone);
    expect(await screen.findByText(/will appear once you are online/)).toBeOnTheScreen();
  });
});

describe("the routes", () => {
  test("Show on map features the route and fits it in view", async () => {
    const phone = townWith();
    await openMap(phone);
    for (const button of ["Routes", "Riverside walk, 1.11 km, about 17 min", "Show on map"]) await press(button);
    expect(phone.map.lines()).toMatchObject([{ id: "r1", look: "featured" }]);
    expect(phone.map.shown().camera.bounds.north).toBe(33.03);
  });

  test("the detail lists the spots along the way", async () => {
    await openMap(townWith({ ...bridge, lat: 33.025, lng: 130.42 }, hall));
    for (const button of ["Routes", /^Riverside walk/]) await press(button);
    expect(await screen.findByText("Brick Bridge")).toBeOnTheScreen();
    expect(screen.queryByText("City Hall")).not.toBeOnTheScreen();
  });

  test("the same route can be shown a second time", async () => {
    const phone = townWith();
    const showRoute = ["Routes", /^Riverside walk/, "Show on map"];
    await openMap(phone);
    for (const button of [...showRoute, "Close", ...showRoute]) await press(button);
    expect(phone.map.lines()).toMatchObject([{ look: "featured" }]);
  });

  test("a route that is withdrawn while it is open says so", async () => {
    const phone = townWith();
    await openMap(phone);
    for (const button of ["Routes", /^Riverside walk/]) await press(button);
    phone.server.withdraw("routes", "r1");
    await happen(() => phone.clock.advance(3_600_000));
    expect(await screen.findByText("This route is no longer published")).toBeOnTheScreen();
  });
});

describe("Measure", () => {
  async function measure(...metresEast) {
    const phone = townWith();
    await openMap(phone);
    await press("Measure");
    for (const eastM of metresEast) await happen(() => phone.map.tap(eastOfCentre(eastM)));
  }

  test("sums its legs, and 999.6 m reads as 1.00 km", async () => {
    await measure(0, 700, 400.4);
    expect(screen.getByText("1.00 km")).toBeOnTheScreen();
  });

  test("says the distance to a screen reader", async () => {
    await measure(0, 300);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("300 m");
  });

  test("Undo takes back the last point", async () => {
    await measure(0, 300, 800);
    await press("Undo");
    expect(screen.getByText("300 m")).toBeOnTheScreen();
  });

  test("Clear starts over", async () => {
    await measure(0, 300, 800);
    await press("Clear");
    expect(screen.getByText("0 m")).toBeOnTheScreen();
  });
});

describe("the walker's position", () => {
  test("opening the map asks for no permission", async () => {
    const phone = createTestPhone();
    await openMap(phone);
    expect(phone.permissions.prompted).not.toContain("location");
  });

  test("its button asks for location, then moves the map there", async () => {
    const phone = createTestPhone();
    phone.location.moveTo(eastOfCentre(900));
    await openMap(phone);
    await press("Show my location");
    const there = eastOfCentre(900);
    await waitFor(() => expect(phone.map.shown()).toMatchObject({ me: there, camera: { centre: there } }));
  });

  test("a refusal leads to the phone's settings", async () => {
    const phone = createTestPhone();
    phone.permissions.location.set("denied");
    await openMap(phone);
    await press("Show my location");
    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });
});

test("a map that fails to draw can be tried again", async () => {
  const phone = townWith(bridge);
  await openMap(phone);
  await happen(() => phone.map.shown().onError());
  await press("Try again");
  expect(markerIds(phone)).toEqual(["bridge"]);
});
