import { LANGUAGES } from "@machiayumi/contract";
import { Check, ChevronsUpDown, KeyRound, LogOut } from "lucide-react";
import { DropdownMenu } from "radix-ui";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { useSignedInEditor } from "@/api/session";
import { Initial } from "@/components/initial";
import { paths } from "@/config/paths";
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from "@/lib/language";
import { chooseTheme, THEME_CHOICES, useChosenTheme } from "@/lib/theme";

const ITEM =
  "flex min-h-control cursor-pointer items-center gap-3 rounded-lg px-3 -outline-offset-2 data-highlighted:bg-primary-soft";

export function AccountMenu({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const { name, email } = useSignedInEditor();
  const language = useLanguage();
  const theme = useChosenTheme();

  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger
        aria-label={t("shell.account", { name })}
        className="flex w-full items-center gap-3 rounded-lg p-2 text-left hover:bg-white/10"
      >
        <Initial name={name} />
        <span className="min-w-0 flex-1 leading-snug">
          <span className="block truncate font-bold">{name}</span>
          <span className="block truncate text-sm text-on-brand-quiet">{email}</span>
        </span>
        <ChevronsUpDown className="size-4" />
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          side="top"
          align="start"
          sideOffset={8}
          className="z-50 max-h-(--radix-popper-available-height) min-w-60 overflow-y-auto rounded-lg border border-sunken bg-panel p-1.5 shadow-xl"
        >
          <Choices
            label={t("shell.language")}
            values={LANGUAGES}
            chosen={language}
            nameOf={(value) => LANGUAGE_NAMES[value]}
            onChoose={chooseLanguage}
          />
          <Choices
            label={t("shell.theme")}
            values={THEME_CHOICES}
            chosen={theme}
            nameOf={(value) => t(`shell.themes.${value}`)}
            onChoose={chooseTheme}
          />
          <DropdownMenu.Item asChild className={ITEM} onSelect={onNavigate}>
            <Link to={paths.password}>
              <KeyRound />
              {t("shell.changePassword")}
            </Link>
          </DropdownMenu.Item>
          <DropdownMenu.Item asChild className={ITEM} onSelect={onNavigate}>
            <Link to={paths.signOut}>
              <LogOut />
              {t("signIn.signOut")}
            </Link>
          </DropdownMenu.Item>
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

interface ChoicesProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  nameOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

function Choices<Value extends string>({ label, values, chosen, nameOf, onChoose }: ChoicesProps<Value>) {
  return (
    <DropdownMenu.RadioGroup aria-label={label} value={chosen} className="mb-1.5 border-b border-sunken pb-1.5">
      <DropdownMenu.Label className="px-3 py-1 text-sm text-quiet">{label}</DropdownMenu.Label>
      {values.map((value) => (
        <DropdownMenu.RadioItem key={value} value={value} className={ITEM} onSelect={() => onChoose(value)}>
          <Check className={value === chosen ? "text-primary" : "invisible"} />
          {nameOf(value)}
        </DropdownMenu.RadioItem>
      ))}
    </DropdownMenu.RadioGroup>
  );
}
