import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Outlet, ScrollRestoration, useLocation, useNavigation } from "react-router";
import { Brand } from "@/components/brand";
import { MenuDrawer } from "./menu-drawer";
import { Sidebar } from "./sidebar";

export function Shell() {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const isOpeningPage = useNavigation().state === "loading";
  const main = useRef<HTMLElement>(null);
  const shownPath = useRef(pathname);

  // The keyboard and a screen reader start each new page at its top, as they would after a full load.
  useEffect(() => {
    if (shownPath.current !== pathname) main.current?.focus({ preventScroll: true });
    shownPath.current = pathname;
  }, [pathname]);

  return (
    <div className="min-h-dvh lg:flex">
      <a href="#main" className="fixed top-2 left-2 z-50 rounded-lg bg-panel p-3 font-bold not-focus:sr-only">
        {t("shell.skipToContent")}
      </a>
      {isOpeningPage && <div className="fixed inset-x-0 top-0 z-50 h-1 bg-accent motion-safe:animate-pulse" />}
      <header className="sticky top-0 z-30 flex items-center gap-2 bg-brand p-2 lg:hidden print:hidden">
        <MenuDrawer />
        <Brand />
      </header>
      <aside className="sticky top-0 h-dvh w-64 shrink-0 max-lg:hidden print:hidden">
        <Sidebar />
      </aside>
      <main
        ref={main}
        id="main"
        tabIndex={-1}
        className="min-w-0 flex-1 px-3 py-5 outline-none sm:px-6 lg:p-8 print:p-0"
      >
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
