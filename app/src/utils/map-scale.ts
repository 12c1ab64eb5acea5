/** At the equator and zoom 0, where 512 points go around the world. */
const METRES_PER_POINT = 40_075_017 / 512;

/** How much ground one point of the screen covers. */
export function metresPerPoint(lat: number, zoom: number): number {
  return (METRES_PER_POINT * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
}
