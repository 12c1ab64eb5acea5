import { z } from "zod";
import { contentIdSchema } from "./content.ts";

export interface AppCode {
  kind: "spot" | "campaign";
  id: string;
}

const partsSchema = z.tuple([z.literal("app"), z.enum(["spot", "campaign"]), contentIdSchema]);

export function appCodeText({ kind, id }: AppCode): string {
  return `app:${kind}:${id}`;
}

export function parseAppCode(text: string): AppCode | null {
  const parts = partsSchema.safeParse(text.trim().split(":"));
  if (!parts.success) return null;
  const [, kind, id] = parts.data;
  return { kind, id };
}
