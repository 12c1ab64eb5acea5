import type { Clock } from "@/services/clock";
import type { Signal } from "@/utils/signal";
import { createFakeContent } from "./content";
import { rankingHandler } from "./ranking";
import { createTransport } from "./transport";
import { createFakeWalkers } from "./walkers";

/** The city's server in memory. The tests in e2e/ run the same app against the real one. */
export function createFakeServer(clock: Clock, online: Signal<boolean>) {
  const walkers = createFakeWalkers();
  const content = createFakeContent();
  const handlers = { ...walkers.handlers, ...content.handlers, "GET /ranking": rankingHandler(walkers, clock) };
  return { ...walkers, ...content, ...createTransport(handlers, clock, online) };
}
