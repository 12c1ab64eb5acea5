import { SECOND_MS, type Language } from "@machiayumi/contract";
import { createSignal } from "@/utils/signal";
import { createFakeComposer, createFakeGallery, createFakeHeading } from "./ar";
import { createFakeCamera } from "./camera";
import { createFakeClock } from "./clock";
import { createFakeLocation } from "./location";
import { createFakeMap } from "./map";
import type { Memory } from "./memory";
import { createFakePermissions } from "./permissions";
import { createFakeBackgroundCheck, createFakePush } from "./push";
import { createFakeHealth, createFakeMotion } from "./steps";
import { createFakeHaptics, createFakePictures, createFakeSecureStore, createFakeSystem } from "./system";
import { createFakeTracker } from "./tracker";

interface FakePhoneOptions {
  os: string;
  now: number;
  language: Language;
  memory: Memory;
}

/** Every service but the database and the HTTP client, each with controls. Tests and the preview both build on it. */
export function createFakePhone({ os, now, language, memory }: FakePhoneOptions) {
  const clock = createFakeClock(now);
  const system = createFakeSystem(language);
  const permissions = createFakePermissions(memory);
  const location = createFakeLocation(clock, memory);
  const foreground = createSignal(true);
  const health = createFakeHealth(clock, memory, system.openSettings);
  const motion = createFakeMotion(clock, memory, { needsRecorder: os === "android" });

  return {
    backgroundCheck: createFakeBackgroundCheck(),
    camera: createFakeCamera(),
    clock,
    composer: createFakeComposer(),
    foreground,
    gallery: createFakeGallery(),
    haptics: createFakeHaptics(),
    heading: createFakeHeading(os),
    health,
    location,
    map: createFakeMap(),
    motion,
    online: memory("online", true),
    permissions,
    pictures: createFakePictures(),
    push: createFakePush(permissions.notifications, foreground, memory),
    secureStore: createFakeSecureStore(memory),
    system,
    tracker: createFakeTracker(clock, location, memory),
    /** Both sources see the steps. */
    walk: (steps: number, durationMs = 3 * SECOND_MS) => {
      health.add(steps);
      motion.sense(steps);
      clock.advance(durationMs);
    },
  };
}
