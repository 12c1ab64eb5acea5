import type { ReactNode } from "react";
import { cn } from "@/lib/cn";

interface Props {
  title?: string;
  description?: string;
  /** Sits beside the title. */
  actions?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Panel({ title, description, actions, className, children }: Props) {
  return (
    <section className={cn("flex min-w-0 flex-col gap-4 rounded-lg bg-panel p-4 sm:p-5", className)}>
      {title && (
        <header className="flex flex-wrap items-center justify-between gap-x-4 gap-y-2">
          <div className="min-w-0 flex-1 basis-48">
            <h2 className="text-lg font-bold wrap-anywhere">{title}</h2>
            {description && <p className="text-sm leading-relaxed text-quiet">{description}</p>}
          </div>
          {actions && <div className="flex flex-wrap gap-2 max-sm:grow max-sm:*:grow">{actions}</div>}
        </header>
      )}
      {children}
    </section>
  );
}
