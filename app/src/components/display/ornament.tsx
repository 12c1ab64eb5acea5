import type { ReactNode } from "react";
import { useLargeText } from "@/hooks/display/use-large-text";

/** An icon or thumbnail beside text that says it all. Large text needs the width, and gets it. */
export function Ornament({ children }: { children: ReactNode }) {
  return useLargeText() ? null : children;
}
