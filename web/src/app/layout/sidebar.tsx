import { useTranslation } from "react-i18next";
import { NavLink } from "react-router";
import { Brand } from "@/components/brand";
import { MENU } from "../menu";
import { AccountMenu } from "./account-menu";

export function Sidebar({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();

  return (
    <div className="flex h-full flex-col bg-brand text-white **:outline-white">
      <div className="px-5 pt-5 pb-2">
        <Brand />
      </div>
      <nav aria-label={t("shell.menu")} className="flex-1 overflow-y-auto px-3 pb-3 scheme-dark">
        {MENU.map((group) => (
          <div key={group.label} className="mt-3">
            <p className="px-3 py-1 text-sm text-on-brand-quiet">{t(group.label)}</p>
            <ul aria-label={t(group.label)}>
              {group.items.map(({ to, label, icon: Icon }) => (
                <li key={to}>
                  <NavLink
                    to={to}
                    onClick={onNavigate}
                    className="flex min-h-10 items-center gap-3 rounded-lg px-3 py-1 leading-snug hover:bg-white/10 aria-[current]:bg-white/20 aria-[current]:font-bold pointer-coarse:min-h-control"
                  >
                    <Icon className="text-on-brand-quiet" />
                    {t(label)}
                  </NavLink>
                </li>
              ))}
            </ul>
          </div>
        ))}
      </nav>
      <div className="border-t border-white/15 p-2">
        <AccountMenu onNavigate={onNavigate} />
      </div>
    </div>
  );
}
