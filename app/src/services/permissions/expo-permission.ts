import { PermissionStatus, type PermissionResponse } from "expo";
import type { Permission } from ".";

type Ask = () => Promise<PermissionResponse>;

export function expoPermission(check: Ask, request: Ask): Permission {
  return {
    check: async () => (await check()).status,
    async request() {
      // Android pauses the app for a request even when it shows no prompt, which restarts the camera and the sync.
      const { status } = await check();
      return status === PermissionStatus.GRANTED ? status : (await request()).status;
    },
  };
}

/**
 * For a permission that can be given "only this time". Once that has run out, Android reports a refusal although it
 * would prompt again, so each launch may ask once before it sends the walker to the settings.
 */
export function expiringPermission(check: Ask, request: Ask): Permission {
  let hasAsked = false;
  return {
    async check() {
      const { status, canAskAgain } = await check();
      return status === PermissionStatus.DENIED && canAskAgain && !hasAsked ? "undetermined" : status;
    },
    async request() {
      const answer = await expoPermission(check, request).request();
      hasAsked = true;
      return answer;
    },
  };
}
