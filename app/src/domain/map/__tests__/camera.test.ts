import { city, haversineM } from "@machiayumi/contract";
import { eastOfCentre } from "@/test/map";
import { cameraAround, cityAnd } from "../camera";

test("a path of one point is shown with 200 m of its surroundings", () => {
  const { west, east, south } = cameraAround([city.centre]).bounds;
  expect(haversineM({ lat: south, lng: west }, { lat: south, lng: east })).toBeCloseTo(200, 0);
});

test("the map reaches a spot that lies beyond the city", () => {
  const island = eastOfCentre(9000);
  expect(cityAnd([city.centre, island])).toEqual({ ...city.bounds, east: island.lng });
});
