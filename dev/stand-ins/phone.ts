import { Platform } from "react-native";
import type { Memory } from "@/test/fakes/memory";
import { createFakePhone } from "@/test/fakes/phone";
import { createSignal } from "@/utils/signal";

const resets = new Map<string, () => void>();

/** Outlives a reload, as a phone's own state outlives the app. */
export const memory: Memory = <Value>(name: string, initial: Value) => {
  const key = `machiayumi-preview.${name}`;
  const stored = localStorage.getItem(key);
  const value = createSignal(stored === null ? initial : (JSON.parse(stored) as Value));
  value.subscribe((next) => localStorage.setItem(key, JSON.stringify(next)));
  resets.set(name, () => value.set(initial));
  return value;
};

export function resetMemory({ except }: { except: string[] }): void {
  resets.forEach((reset, name) => {
    if (!except.includes(name)) reset();
  });
}

export const phone = createFakePhone({ os: Platform.OS, now: Date.now(), language: "ja", memory });
