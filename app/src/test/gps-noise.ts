import { offsetPosition } from "@machiayumi/contract";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import type { Fix } from "@/services/location";

const DEVIATION_M = 5;
const WANDER_S = 60;
const CARRIED_OVER = Math.exp(-1 / WANDER_S);

/** Adds the slowly wandering error of a phone's GPS, a Gauss-Markov process, to fixes that are a second apart. */
export function withGpsNoise(fixes: readonly Fix[], seed: number): Fix[] {
  const generator = mersenne(seed);
  const random = () => uniformFloat64(generator);
  const errorM = () => DEVIATION_M * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const wander = (lastM: number) => CARRIED_OVER * lastM + Math.sqrt(1 - CARRIED_OVER ** 2) * errorM();

  let error = { eastM: errorM(), northM: errorM() };
  return fixes.map((fix) => {
    error = { eastM: wander(error.eastM), northM: wander(error.northM) };
    return { ...fix, ...offsetPosition(fix, error) };
  });
}
