const light = {
  ground: "#EFECE4",
  building: "#DFDACE",
  campus: "#EAE3D3",
  works: "#E3E2E1",
  field: "#E5EAD3",
  park: "#CDE3C0",
  wood: "#C3DAB9",
  sand: "#F4E8C4",
  water: "#B5D6E6",
  street: "#FFFFFF",
  streetEdge: "#DAD5C9",
  mainRoad: "#FCEFC4",
  mainRoadEdge: "#D2BC84",
  expressway: "#F5DDB0",
  railway: "#9A9EA6",
  text: "#3D4350",
  quietText: "#565C69",
  parkText: "#2A5A3A",
  waterText: "#22527A",
  halo: "#FAF9F5",
};

export type MapColors = typeof light;

const dark: MapColors = {
  ground: "#1A1F29",
  building: "#272E3B",
  campus: "#222733",
  works: "#20242C",
  field: "#1C2527",
  park: "#1F352D",
  wood: "#1B2E28",
  sand: "#38362D",
  water: "#132C45",
  street: "#394254",
  streetEdge: "#161A23",
  mainRoad: "#585A5E",
  mainRoadEdge: "#161A23",
  expressway: "#6B6454",
  railway: "#667082",
  text: "#DDE1EA",
  quietText: "#AEB5C4",
  parkText: "#9CCBAA",
  waterText: "#93BEE3",
  halo: "#10141C",
};

/** Muted, so that the category pins and the indigo routes are the strongest things on the map. */
export const MAP_COLORS = { light, dark };
