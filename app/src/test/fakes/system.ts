import type { Language } from "@machiayumi/contract";
import type { Haptics } from "@/services/haptics";
import type { PictureFiles } from "@/services/pictures";
import type { SecureStore } from "@/services/secure-store";
import type { System } from "@/services/system";
import { createEmitter, createSignal } from "@/utils/signal";
import type { Memory } from "./memory";

const hexDigit = () => Math.floor(Math.random() * 16).toString(16);

export function createFakeSystem(language: Language) {
  /** Where the app has sent the walker: "settings", or a web address. */
  const opened = createSignal<string[]>([]);
  const open = async (place: string) => opened.set([...opened.get(), place]);
  const links = createEmitter<string>();

  const system: System = {
    appVersion: "1.0.0",
    preferredLanguage: () => language,
    randomUuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, hexDigit),
    hideSplash: () => undefined,
    openSettings: () => open("settings"),
    openUrl: open,
    onLink: links.subscribe,
  };
  return { ...system, opened, followLink: links.emit };
}

export function createFakeSecureStore(memory: Memory): SecureStore {
  const values = memory<Partial<Record<string, string>>>("secureStore", {});
  return {
    get: async (key) => values.get()[key] ?? null,
    set: async (key, value) => values.set({ ...values.get(), [key]: value }),
  };
}

export function createFakeHaptics() {
  const felt: (keyof Haptics)[] = [];
  const feel = (kind: keyof Haptics) => () => void felt.push(kind);
  return { felt, knock: feel("knock"), success: feel("success"), warning: feel("warning") };
}

export function createFakePictures() {
  const kept = new Set<string>();
  const pictures: PictureFiles = {
    keep: async (url) => void kept.add(url),
    uriOf: (url) => (kept.has(url) ? `file:///kept${new URL(url).pathname}` : url),
    clear: async () => kept.clear(),
  };
  return { ...pictures, kept };
}
