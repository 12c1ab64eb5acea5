import type { ReactNode } from "react";

/** For the fields above a <SaveBar>, so that the focused one is never hidden by it or by the top bar. */
export const CLEAR_OF_BARS = "**:scroll-mt-24 **:scroll-mb-36";

interface Props {
  /** Why the last try failed. */
  problems: ReactNode;
  /** Sits before the buttons. */
  note: ReactNode;
  children: ReactNode;
}

/** Keeps the buttons of a long page in view. */
export function SaveBar({ problems, note, children }: Props) {
  return (
    <div className="bottom-0 z-20 flex flex-col gap-3 rounded-lg border border-sunken bg-panel p-3 shadow-[0_0_1rem] shadow-black/15 sm:sticky">
      {problems}
      <div className="flex flex-wrap items-center justify-end gap-2 max-sm:*:grow">
        <div className="grow px-2 max-sm:basis-full">{note}</div>
        {children}
      </div>
    </div>
  );
}
