import { city, type LatLng } from "@machiayumi/contract";
import type { Clock } from "@/services/clock";
import type { Fix, LocationService } from "@/services/location";
import { createEmitter } from "@/utils/signal";
import type { Memory } from "./memory";

type Precision = Awaited<ReturnType<LocationService["precision"]>>;

export function createFakeLocation(clock: Clock, memory: Memory) {
  const position = memory("position", { ...city.centre, accuracyM: 8 });
  const precisionSetting = memory<Precision>("locationPrecision", "precise");
  const fixes = createEmitter<Fix>();
  const currentFix = (): Fix => ({ ...position.get(), t: clock.now() });

  const service: LocationService = {
    watch(listener) {
      listener(currentFix());
      return fixes.subscribe(listener);
    },
    precision: async () => precisionSetting.get(),
  };

  return {
    ...service,
    position,
    precisionSetting,
    /** Delivers any fix, such as a stale one, without moving the phone. */
    deliver: fixes.emit,
    watcherCount: fixes.listenerCount,
    moveTo: ({ lat, lng }: LatLng, accuracyM = position.get().accuracyM) => {
      position.set({ lat, lng, accuracyM });
      fixes.emit(currentFix());
    },
  };
}

export type FakeLocation = ReturnType<typeof createFakeLocation>;
