export const PERMISSION_NAMES = [
  "health",
  "motion",
  "notifications",
  "location",
  "backgroundLocation",
  "camera",
  "photos",
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionState = "granted" | "denied" | "undetermined";

export interface Permission {
  check: () => Promise<PermissionState>;
  /** Shows the system's prompt, unless the system has stopped asking. */
  request: () => Promise<PermissionState>;
}

/** iOS hides a refusal of `health`: once asked, it reads as granted and the store looks empty. */
export type Permissions = Record<PermissionName, Permission>;
