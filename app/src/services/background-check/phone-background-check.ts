import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { logFailure } from "@/utils/errors";
import type { BackgroundCheck } from ".";

const TASK_NAME = "check-for-notices";
// The phone treats this as the least wait, and often waits longer.
const INTERVAL_MINUTES = 60;

/** Call it at the entry file's top level: a task that is not defined when the phone wakes the app is unregistered. */
export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await check();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logFailure(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const phoneBackgroundCheck: BackgroundCheck = {
  start: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK_NAME),
};
