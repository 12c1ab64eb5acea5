import { cva, type VariantProps } from "class-variance-authority";
import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ComponentProps } from "react";
import { Link, type LinkProps } from "react-router";
import { cn } from "@/lib/cn";

const buttonClasses = cva(
  "inline-flex min-h-control items-center justify-center gap-2 rounded-lg border border-transparent px-4 py-1.5 leading-snug font-bold transition-colors active:opacity-80 disabled:pointer-events-none disabled:opacity-50",
  {
    variants: {
      variant: {
        primary: "bg-primary text-panel hover:bg-primary/90",
        secondary: "border-outline bg-panel text-ink hover:bg-sunken",
        quiet: "text-primary hover:bg-primary-soft",
        danger: "bg-danger text-panel hover:bg-danger/90",
        quietDanger: "text-danger hover:bg-danger-soft",
      },
    },
    defaultVariants: { variant: "secondary" },
  },
);

interface Look extends VariantProps<typeof buttonClasses> {
  icon?: LucideIcon;
}

export interface ButtonProps extends ComponentProps<"button">, Look {
  busy?: boolean;
}

export function Button({ variant, icon: Icon, busy = false, onClick, className, children, ...props }: ButtonProps) {
  return (
    <button
      type="button"
      className={cn(buttonClasses({ variant }), className)}
      // Not `disabled`, which would drop the keyboard's focus while the button waits.
      aria-disabled={busy || undefined}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {busy ? <LoaderCircle className="motion-safe:animate-spin" /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function IconButton({ label, className, ...props }: ButtonProps & { label: string; icon: LucideIcon }) {
  return (
    <Button
      variant="quiet"
      aria-label={label}
      title={label}
      className={cn("min-w-control px-0", className)}
      {...props}
    />
  );
}

export function ButtonLink({ variant, icon: Icon, className, children, ...props }: LinkProps & Look) {
  return (
    <Link className={cn(buttonClasses({ variant }), className)} {...props}>
      {Icon && <Icon />}
      {children}
    </Link>
  );
}
