import { Menu, X } from "lucide-react";
import { Dialog } from "radix-ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button";
import { Sidebar } from "./sidebar";

const ON_BRAND = "text-white outline-white hover:bg-white/10";

/** The sidebar of a narrow window. */
export function MenuDrawer() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <Dialog.Root open={open} onOpenChange={setOpen}>
      <Dialog.Trigger asChild>
        <IconButton icon={Menu} label={t("shell.menu")} className={ON_BRAND} />
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-40 bg-black/55" />
        <Dialog.Content aria-describedby={undefined} className="fixed inset-y-0 left-0 z-40 w-72 max-w-full">
          <Dialog.Title className="sr-only">{t("shell.menu")}</Dialog.Title>
          <Dialog.Close asChild className="absolute top-4 right-2">
            <IconButton icon={X} label={t("common.close")} className={ON_BRAND} />
          </Dialog.Close>
          <Sidebar onNavigate={() => setOpen(false)} />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
