import { city, offsetPosition, type Campaign } from "@machiayumi/contract";
import { aCampaign, aSpot } from "./examples";
import { createTestPhone, type TestPhone } from "./test-phone";
import { loseReply, onlyFor } from "./troubles";

export const BRIDGE = aSpot();
export const LIGHTHOUSE = aSpot({ id: "s2", nameEn: "Lighthouse", ...offsetPosition(city.centre, { eastM: 1200 }) });

/** A phone at the bridge, in a city whose campaign c1 needs the stamps of the bridge and the lighthouse. */
export function phoneInRally(fields: Partial<Campaign> = {}): TestPhone {
  const phone = createTestPhone();
  phone.server.publish("spots", BRIDGE, LIGHTHOUSE);
  phone.server.publish("campaigns", aCampaign({ requiredCheckins: [BRIDGE.id, LIGHTHOUSE.id], ...fields }));
  return phone;
}

/** The check-ins and entries that the phone has sent. */
export const postsFrom = ({ server }: TestPhone) => server.requests.filter(({ line }) => line.startsWith("POST"));

/** The server acts on a check-in or an entry, and the phone never hears of it. */
export const losePostReplies = onlyFor("POST", loseReply);
