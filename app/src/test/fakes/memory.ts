import { createSignal, type WritableSignal } from "@/utils/signal";

/** Makes a JSON value that the fake phone keeps while the app is closed. */
export type Memory = <Value>(name: string, initial: Value) => WritableSignal<Value>;

export const forgetfulMemory: Memory = (_name, initial) => createSignal(initial);
