import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { UnreachableError } from "@/utils/errors";
import { defineBackgroundCheck, phoneBackgroundCheck } from "../phone-background-check";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function taskFor(check) {
  defineBackgroundCheck(check);
  const [name, run] = defineTask.mock.lastCall;
  return { name, run };
}

test("starting registers the defined task, hourly", async () => {
  const { name } = taskFor(jest.fn());

  await phoneBackgroundCheck.start();

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 60 });
});

test("stopping unregisters the defined task", async () => {
  const { name } = taskFor(jest.fn());

  await phoneBackgroundCheck.stop();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test("a check that gets through is a success", async () => {
  expect(await taskFor(async () => undefined).run()).toBe(BackgroundTaskResult.Success);
});

test("a check that cannot reach the city is a failure, and throws nothing", async () => {
  expect(await taskFor(() => Promise.reject(new UnreachableError())).run()).toBe(BackgroundTaskResult.Failed);
});
