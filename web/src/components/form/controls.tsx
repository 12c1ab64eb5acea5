import { ChevronDown } from "lucide-react";
import type { ComponentProps } from "react";
import { cn } from "@/lib/cn";

const BOX =
  "block min-h-control w-full min-w-0 rounded-lg border border-outline bg-panel px-3 py-2 placeholder:text-quiet focus-visible:-outline-offset-1 disabled:bg-sunken aria-invalid:border-danger aria-invalid:outline-danger";

export function Input({ className, ...props }: ComponentProps<"input">) {
  return <input className={cn(BOX, "read-only:bg-sunken", className)} {...props} />;
}

export function TextArea({ className, ...props }: ComponentProps<"textarea">) {
  return <textarea className={cn(BOX, "field-sizing-content max-h-96 min-h-28", className)} {...props} />;
}

export function Select({ className, ...props }: ComponentProps<"select">) {
  return (
    <div className={cn("relative", className)}>
      <select className={cn(BOX, "appearance-none truncate pr-10")} {...props} />
      <ChevronDown className="pointer-events-none absolute inset-y-0 right-3 my-auto text-quiet" />
    </div>
  );
}

/** A checkbox or a radio button, with its label. */
export function Choice({ label, ...props }: ComponentProps<"input"> & { type: "checkbox" | "radio"; label: string }) {
  return (
    <label className="flex min-h-control cursor-pointer items-center gap-3 py-1">
      <input className="size-5 shrink-0" {...props} />
      {label}
    </label>
  );
}
