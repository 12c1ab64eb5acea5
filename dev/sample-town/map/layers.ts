import type { Block } from "./blocks.ts";
import { areaFeature, lineFeature, nameTags, pointFeature, type MapFeature } from "./features.ts";
import { curve } from "./geometry/lines.ts";
import { point } from "./geometry/points.ts";
import { area, centreOf, contains, linesInside, linesOutside } from "./geometry/shapes.ts";
import { districtAt, DISTRICTS, remoteness } from "./plan/districts.ts";
import { BEACH, DOCKLANDS, GREENWAYS, ORCHARDS, PARKS, WOODS } from "./plan/grounds.ts";
import { CITY_NAME, LANDMARK_NAMES, WATER_NAMES, type PlaceName } from "./plan/names.ts";
import { COAL_LINE, MAIN_LINE, STREETS, type Street } from "./plan/streets.ts";
import { LAND, PONDS, RIVER, RIVER_COURSE, SEA } from "./plan/terrain.ts";
import type { Town } from "./town.ts";

const STREET_TAGS = {
  major_road: { kind_detail: "secondary", min_zoom: 9 },
  minor_road: { kind_detail: "unclassified", min_zoom: 12 },
  path: { kind_detail: "footway", min_zoom: 12 },
};
const CHOME_NUMERALS = ["一", "二", "三", "四", "五", "六", "七", "八", "九"];
const SMALLEST_CHOME_M2 = 60_000;

function labelFeature(place: PlaceName): MapFeature {
  return pointFeature(point(place.at), { kind: place.kind, min_zoom: place.minZoom, ...nameTags(place) });
}

function streetFeatures(street: Street): MapFeature[] {
  const lines = [curve(street.through)];
  const tags = { kind: street.kind, ...STREET_TAGS[street.kind], ...nameTags(street) };
  return [
    lineFeature(linesOutside(lines, RIVER), tags),
    ...linesInside(lines, RIVER).map((bridge) => lineFeature([bridge], { ...tags, is_bridge: true })),
  ];
}

/** Each district, and its larger quarters numbered as chome. */
function districtFeatures({ quarters }: Town): MapFeature[] {
  const chomeCentres = quarters
    .filter((quarter) => area(quarter) > SMALLEST_CHOME_M2 && contains(quarter, centreOf(quarter)))
    .map(centreOf)
    .filter((centre) => remoteness(centre) < 1);

  return DISTRICTS.flatMap((district) => {
    const centres = chomeCentres.filter((centre) => districtAt(centre) === district);
    const chome = CHOME_NUMERALS.flatMap((numeral, index) => {
      const centre = centres[index];
      const names = { name: `${district.name}${numeral}丁目`, nameEn: `${district.nameEn} ${index + 1}-chome` };
      return centre ? pointFeature(centre, { kind: "neighbourhood", min_zoom: 13, ...nameTags(names) }) : [];
    });
    return [pointFeature(district.centre, { kind: "macrohood", min_zoom: 11, ...nameTags(district) }), ...chome];
  });
}

function schoolLabels({ blocks }: Town): MapFeature[] {
  return blocks.flatMap(({ shape, school }) =>
    school ? pointFeature(centreOf(shape), { kind: "school", min_zoom: 15, ...nameTags(school) }) : [],
  );
}

/** The town, sorted into the layers of the Protomaps schema. */
export function layersOf(town: Town): Record<string, MapFeature[]> {
  const blocksOf = (use: Block["use"]) => town.blocks.filter((block) => block.use === use).map(({ shape }) => shape);
  return {
    earth: [areaFeature([LAND], { kind: "earth", min_zoom: 0 })],
    water: [
      areaFeature([SEA], { kind: "ocean", min_zoom: 0 }),
      areaFeature([RIVER, PONDS], { kind: "water", min_zoom: 9 }),
      lineFeature(linesInside([RIVER_COURSE], LAND), {
        kind: "river",
        min_zoom: 9,
        ...nameTags({ name: "潮凪川", nameEn: "Shionagi River" }),
      }),
      ...WATER_NAMES.map(labelFeature),
    ],
    landuse: [
      areaFeature([WOODS], { kind: "wood", min_zoom: 0 }),
      areaFeature([ORCHARDS, ...blocksOf("field")], { kind: "farmland", min_zoom: 10 }),
      areaFeature([DOCKLANDS], { kind: "industrial", min_zoom: 10 }),
      areaFeature([BEACH], { kind: "beach", min_zoom: 10 }),
      areaFeature([GREENWAYS], { kind: "grass", min_zoom: 10 }),
      areaFeature([PARKS], { kind: "park", min_zoom: 10 }),
      areaFeature(blocksOf("playground"), { kind: "playground", min_zoom: 12 }),
      areaFeature(blocksOf("school"), { kind: "school", min_zoom: 12 }),
    ],
    roads: [
      ...STREETS.flatMap(streetFeatures),
      lineFeature(town.lanes, { kind: "minor_road", kind_detail: "residential", min_zoom: 11 }),
      lineFeature([MAIN_LINE], { kind: "rail", kind_detail: "rail", min_zoom: 9 }),
      lineFeature([COAL_LINE], { kind: "rail", kind_detail: "disused", min_zoom: 12 }),
    ],
    buildings: [areaFeature(town.buildings, { kind: "building", min_zoom: 14 })],
    places: [labelFeature(CITY_NAME), ...districtFeatures(town)],
    pois: [...LANDMARK_NAMES.map(labelFeature), ...schoolLabels(town)],
  };
}
