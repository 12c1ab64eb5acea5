import { DAY_MS } from "@machiayumi/contract";
import type { Clock } from "@/services/clock";
import { createEmitter, createSignal } from "@/utils/signal";
import type { Memory } from "./memory";

function createFakeSource(name: string, clock: Clock, memory: Memory) {
  const samples = memory<{ at: number; steps: number }[]>(`steps.${name}`, []);
  const failing = createSignal(false);
  return {
    failing,
    add: (steps: number, at = clock.now()) => samples.set([...samples.get(), { at, steps }]),
    clear: () => samples.set([]),
    stepsBetween: async (from: number, to: number) => {
      if (failing.get()) throw new Error(`The ${name} source cannot be read just now.`);
      return samples.get().reduce((sum, { at, steps }) => (at >= from && at < to ? sum + steps : sum), 0);
    },
  };
}

export function createFakeHealth(clock: Clock, memory: Memory, openSettings: () => Promise<void>) {
  return { ...createFakeSource("health", clock, memory), reachesBackTo: async () => 0, openSettings };
}

export function createFakeMotion(clock: Clock, memory: Memory, { needsRecorder }: { needsRecorder: boolean }) {
  const history = createFakeSource("motion", clock, memory);
  const recording = memory("steps.recording", false);
  const moves = createEmitter();
  const recorder = {
    start: async () => recording.set(true),
    stop: async () => recording.set(false),
    async erase() {
      recording.set(false);
      history.clear();
    },
  };

  return {
    ...history,
    recording,
    recorder: needsRecorder ? recorder : undefined,
    reachesBackTo: async (now: number) => now - 7 * DAY_MS,
    onMove: moves.subscribe,
    sense(steps: number) {
      if (!needsRecorder || recording.get()) history.add(steps);
      moves.emit();
    },
  };
}
