import { useSyncExternalStore } from "react";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
type ThemeChoice = (typeof THEME_CHOICES)[number];

const STORAGE_KEY = "machiayumi.theme";
const systemIsDark = matchMedia("(prefers-color-scheme: dark)");
const listeners = new Set<() => void>();

function themeChoice(): ThemeChoice {
  return THEME_CHOICES.find((choice) => choice === localStorage.getItem(STORAGE_KEY)) ?? "system";
}

function colorScheme(): "light" | "dark" {
  const choice = themeChoice();
  if (choice !== "system") return choice;
  return systemIsDark.matches ? "dark" : "light";
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  systemIsDark.addEventListener("change", listener);
  return () => {
    listeners.delete(listener);
    systemIsDark.removeEventListener("change", listener);
  };
}

export function applyTheme() {
  document.documentElement.dataset.theme = themeChoice();
}

export function chooseTheme(choice: ThemeChoice) {
  localStorage.setItem(STORAGE_KEY, choice);
  applyTheme();
  for (const listener of listeners) listener();
}

export const useChosenTheme = () => useSyncExternalStore(subscribe, themeChoice);
export const useColorScheme = () => useSyncExternalStore(subscribe, colorScheme);
