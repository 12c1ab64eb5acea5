import type { ReactNode } from "react";
import { SaveError } from "./refusals";

/** Stays in view beside a long preview. */
export function SaveBar({ error, children }: { error: Error | null; children: ReactNode }) {
  return (
    <div className="bottom-3 z-20 flex flex-col gap-3 rounded-lg border border-sunken bg-panel px-4 py-3 shadow-lg sm:sticky sm:px-5">
      <SaveError error={error} />
      <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-2">{children}</div>
    </div>
  );
}
