import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

// Seeded, so that every build draws the same town.
const generator = mersenne(1908);

export function randomBetween(min: number, max: number): number {
  return min + uniformFloat64(generator) * (max - min);
}

export function chance(probability: number): boolean {
  return uniformFloat64(generator) < probability;
}
