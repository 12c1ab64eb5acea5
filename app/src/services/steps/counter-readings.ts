import type { CounterReading } from "../../../modules/step-history";

function stepsLeadingTo(reading: CounterReading, previous: CounterReading | undefined): number {
  // What the counter gained while the recorder was off belongs to the health store, or was not wanted.
  if (reading.baseline || !previous) return 0;
  const startedFromZero = reading.boot !== previous.boot || reading.counter < previous.counter;
  return startedFromZero ? reading.counter : reading.counter - previous.counter;
}

/** Steps belong to the time of the reading that first shows them. */
export function stepsInReadings(readings: CounterReading[], from: number, to: number): number {
  return readings
    .map((reading, index) => ({ at: reading.at, steps: stepsLeadingTo(reading, readings[index - 1]) }))
    .filter(({ at }) => at >= from && at < to)
    .reduce((total, { steps }) => total + steps, 0);
}
