import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { problemMessage } from "@/api/problems";
import { cn } from "@/lib/cn";
import { TONE_CLASSES } from "./tones";

const ICONS = { info: Info, good: CircleCheck, caution: TriangleAlert, danger: CircleAlert };

export function Callout({ tone = "info", children }: { tone?: keyof typeof ICONS; children: ReactNode }) {
  const Icon = ICONS[tone];

  return (
    <div role={tone === "danger" ? "alert" : "status"} className={cn("flex gap-3 rounded-lg p-3", TONE_CLASSES[tone])}>
      <Icon className="mt-0.75" />
      <div className="min-w-0 flex-1 wrap-anywhere">{children}</div>
    </div>
  );
}

/** A failed change, shown beside the form that made it. */
export function ProblemCallout({ error }: { error: Error | null }) {
  return error && <Callout tone="danger">{problemMessage(error)}</Callout>;
}
