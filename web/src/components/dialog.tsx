import { X } from "lucide-react";
import { Dialog as RadixDialog } from "radix-ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { cn } from "@/lib/cn";
import { IconButton } from "./button";

interface Props {
  title: string;
  description: string;
  /** Without it the dialog cannot be dismissed, and it hides the page behind it. */
  onClose?: () => void;
  wide?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, description, onClose, wide = false, children }: Props) {
  const { t } = useTranslation();
  const [opener] = useState(document.activeElement);

  function returnFocus() {
    if (opener instanceof HTMLElement) opener.focus();
  }

  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay
          className={cn("fixed inset-0 z-40 flex overflow-y-auto p-3", onClose ? "bg-black/55" : "bg-brand")}
        >
          <RadixDialog.Content
            onCloseAutoFocus={returnFocus}
            className={cn(
              "relative m-auto flex w-full flex-col gap-4 rounded-lg border border-sunken bg-panel p-5 shadow-xl outline-none sm:p-6",
              wide ? "max-w-3xl" : "max-w-lg",
            )}
          >
            <header>
              <RadixDialog.Title className="pr-9 text-xl font-bold wrap-anywhere">{title}</RadixDialog.Title>
              <RadixDialog.Description className="mt-2 wrap-anywhere text-quiet">{description}</RadixDialog.Description>
            </header>
            {children}
            {onClose && (
              <IconButton icon={X} label={t("common.close")} onClick={onClose} className="absolute top-3 right-3" />
            )}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <div className="mt-1 flex flex-wrap justify-end gap-2 max-sm:*:grow">{children}</div>;
}
