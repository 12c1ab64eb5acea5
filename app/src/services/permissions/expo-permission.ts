import type { PermissionResponse } from "expo";
import type { Permission } from ".";

type Ask = () => Promise<PermissionResponse>;

export function expoPermission(check: Ask, request: Ask): Permission {
  return {
    check: async () => (await check()).status,
    request: async () => (await request()).status,
  };
}
