import { createSignal } from "@/utils/signal";

export const appIsRunning = createSignal(true);

/** Kills the app, does `work` on the phone, and launches the app again. */
export async function whileAppIsClosed(work: () => Promise<void> = () => Promise.resolve()): Promise<void> {
  appIsRunning.set(false);
  await new Promise((resolve) => setTimeout(resolve, 200));
  await work().finally(() => appIsRunning.set(true));
}
