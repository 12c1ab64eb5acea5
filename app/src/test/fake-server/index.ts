import type { Clock } from "@/services/clock";
import type { Signal } from "@/utils/signal";
import { createFakeCampaigns } from "./campaigns";
import { createFakeContent } from "./content";
import { rankingHandler } from "./ranking";
import { createTransport } from "./transport";
import { createFakeWalkers } from "./walkers";

/** The city's server in memory. The tests in e2e/ run the same app against the real one. */
export function createFakeServer(clock: Clock, online: Signal<boolean>) {
  const walkers = createFakeWalkers();
  const content = createFakeContent();
  const campaigns = createFakeCampaigns(walkers, content, clock);
  const handlers = {
    ...walkers.handlers,
    ...content.handlers,
    ...campaigns.handlers,
    "GET /ranking": rankingHandler(walkers, clock),
  };
  return { ...walkers, ...content, ...campaigns, ...createTransport(handlers, clock, online) };
}
