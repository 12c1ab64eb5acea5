import type { ReactNode } from "react";
import { cn } from "@/lib/cn";
import { TONE_CLASSES, type Tone } from "./tones";

export function Badge({ tone = "neutral", children }: { tone?: Tone; children: ReactNode }) {
  return (
    <span className={cn("inline-block rounded px-2 py-1 text-sm font-bold whitespace-nowrap", TONE_CLASSES[tone])}>
      {children}
    </span>
  );
}
