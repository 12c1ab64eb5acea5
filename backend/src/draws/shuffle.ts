import { randomInt } from "node:crypto";

/** Fisher–Yates. `randomInt` is cryptographic and free of modulo bias, so every order is equally likely. */
export function shuffled(ids: readonly string[], randomBelow: (limit: number) => number = randomInt): string[] {
  const order: string[] = [];
  for (const id of ids) {
    // The newcomer takes any place, the new last one included, and whoever had that place goes last.
    const place = randomBelow(order.length + 1);
    order.push(order[place] ?? id);
    order[place] = id;
  }
  return order;
}
