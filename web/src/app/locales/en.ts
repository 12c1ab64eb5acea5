import { en as signIn } from "@/features/sign-in/locales/en";
import { en as shared } from "@/locales/en";
import type { ja } from "./ja";

export const en: typeof ja = {
  ...shared,
  signIn,
  problems: { ...shared.problems, ...signIn.problems },
};
