import type { PermissionName, PermissionState } from "@/services/permissions";
import { createSignal } from "@/utils/signal";
import type { Memory } from "./memory";

/** How the walker answers a prompt: true to allow. */
export type Answer = (name: PermissionName) => boolean | Promise<boolean>;

export function createFakePermissions(memory: Memory) {
  const answer = createSignal<Answer>(() => true);
  const prompted: PermissionName[] = [];

  function permission(name: PermissionName) {
    const state = memory<PermissionState>(`permission.${name}`, "undetermined");
    return {
      ...state,
      check: async () => state.get(),
      request: async () => {
        if (state.get() === "undetermined") {
          prompted.push(name);
          state.set((await answer.get()(name)) ? "granted" : "denied");
        }
        return state.get();
      },
    };
  }

  return {
    health: permission("health"),
    motion: permission("motion"),
    notifications: permission("notifications"),
    location: permission("location"),
    backgroundLocation: permission("backgroundLocation"),
    camera: permission("camera"),
    photos: permission("photos"),
    answerWith: answer.set,
    prompted,
  };
}
