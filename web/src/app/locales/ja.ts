import { ja as signIn } from "@/features/sign-in/locales/ja";
import { ja as shared } from "@/locales/ja";

export const ja = {
  ...shared,
  signIn,
  problems: { ...shared.problems, ...signIn.problems },
};
