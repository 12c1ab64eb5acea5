import type { ReactNode } from "react";

/** Two stacks of panels, side by side where the window is wide enough. */
export function TwoColumns({ children }: { children: ReactNode }) {
  return <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-2">{children}</div>;
}

export function Stack({ children }: { children: ReactNode }) {
  return <div className="flex flex-col gap-4">{children}</div>;
}
