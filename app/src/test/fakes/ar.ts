import { city } from "@machiayumi/contract";
import { poseFacing, rightOf, rolled } from "@/domain/ar/pose";
import type { Composer, TemporaryFile } from "@/services/composer";
import type { Gallery } from "@/services/gallery";
import type { Attitude, Heading } from "@/services/heading";
import { createEmitter, createSignal } from "@/utils/signal";

/** Where the camera looks, by true north. */
export interface Aim {
  bearingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** What the sensors of a phone in the city report for an aim. */
export function attitudeOf({ bearingDeg, pitchDeg, rollDeg }: Aim, xAxis: Attitude["xAxis"]): Attitude {
  const pose = rolled(poseFacing(bearingDeg - city.declinationDeg, pitchDeg), rollDeg);
  const { facing, top } = pose;
  const right = rightOf(pose);
  const gamma = Math.atan2(-right.up, -facing.up);
  const beta = Math.atan2(top.up, Math.hypot(top.east, top.north));
  const yaw = Math.atan2(
    right.north * Math.cos(gamma) - facing.north * Math.sin(gamma),
    right.east * Math.cos(gamma) - facing.east * Math.sin(gamma),
  );
  if (xAxis === null) return { alpha: 0, beta, gamma, xAxis };
  return { alpha: xAxis === "north" ? yaw - Math.PI / 2 : yaw, beta, gamma, xAxis };
}

export function createFakeHeading(os: string) {
  const aim = createSignal<Aim>({ bearingDeg: 0, pitchDeg: 0, rollDeg: 0 });
  const hasCompass = createSignal(true);
  const readings = createEmitter<Attitude>();
  const xAxis = os === "ios" ? "north" : "east";
  const read = () => attitudeOf(aim.get(), hasCompass.get() ? xAxis : null);
  aim.subscribe(() => readings.emit(read()));
  hasCompass.subscribe(() => readings.emit(read()));

  const heading: Heading = {
    watch(listener) {
      listener(read());
      return readings.subscribe(listener);
    },
  };
  return {
    ...heading,
    aim,
    hasCompass,
    turnTo: (change: Partial<Aim>) => aim.set({ ...aim.get(), ...change }),
    watcherCount: readings.listenerCount,
  };
}

export function createFakeGallery() {
  const photos = createSignal<string[]>([]);
  const isFull = createSignal(false);
  const gallery: Gallery = {
    async add(fileUri) {
      if (isFull.get()) throw new Error("There is no space left for the photo.");
      photos.set([...photos.get(), fileUri]);
    },
  };
  return { ...gallery, photos, isFull };
}

export function createFakeComposer() {
  /** The temporary files that have not been removed. */
  const files = new Set<string>();
  let fileCount = 0;

  function createFile(name: string): TemporaryFile {
    fileCount += 1;
    const uri = `file:///cache/${name}-${fileCount}.jpg`;
    files.add(uri);
    return { uri, remove: () => void files.delete(uri) };
  }

  const composer: Composer = {
    alignWithScreen: async () => createFile("still"),
    capture: async () => createFile("composite"),
  };
  return { ...composer, files };
}
