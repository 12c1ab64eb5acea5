import {
  MAX_DAILY_STEPS,
  profileUploadSchema,
  stepUploadSchema,
  type CampaignProgress,
  type CityDate,
  type ProfileUpload,
} from "@machiayumi/contract";
import { createSignal } from "@/utils/signal";
import { ok, refusal, type Handler } from "./transport";

export interface FakeWalker extends ProfileUpload {
  days: Record<CityDate, number>;
  campaigns: CampaignProgress[];
}

export function createFakeWalkers() {
  const walkers = new Map<string, FakeWalker>();
  const hasPushGateway = createSignal(false);

  function enrol(deviceId: string, fields: Partial<FakeWalker> = {}): FakeWalker {
    const blank: FakeWalker = { nickname: "Walker0000", rankingOptOut: false, language: "ja", days: {}, campaigns: [] };
    const walker = Object.assign(walkers.get(deviceId) ?? blank, fields);
    walkers.set(deviceId, walker);
    return walker;
  }

  function recordOf({ days, push, ...walker }: FakeWalker) {
    const serverPushes = hasPushGateway.get() && Boolean(push);
    return { ...walker, serverPushes, days: Object.entries(days).map(([date, steps]) => ({ date, steps })) };
  }

  const handlers: Record<string, Handler> = {
    "PUT /device": ({ deviceId, body }) => ok(recordOf(enrol(deviceId, profileUploadSchema.parse(body)))),
    "GET /device": ({ deviceId }) => {
      const walker = walkers.get(deviceId);
      return walker ? ok(recordOf(walker)) : refusal("unknown_walker");
    },
    "DELETE /device/:id": ({ id }) => {
      walkers.delete(id);
      return { status: 204, data: "" };
    },
    "PUT /steps/:id": ({ deviceId, id: date, body }) => {
      const { steps } = stepUploadSchema.parse(body);
      if (steps > MAX_DAILY_STEPS) return refusal("too_many_steps");
      const { days } = enrol(deviceId);
      days[date] = Math.max(steps, days[date] ?? 0);
      return ok({ date, steps: days[date] });
    },
  };

  return { handlers, walkers, enrol, hasPushGateway };
}

export type FakeWalkers = ReturnType<typeof createFakeWalkers>;
