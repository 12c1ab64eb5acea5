import { ja as audit } from "../../features/audit/locales/ja";
import { ja as content } from "../../features/content/locales/ja";
import { ja as editors } from "../../features/editors/locales/ja";
import { ja as imports } from "../../features/imports/locales/ja";
import { ja as signIn } from "../../features/sign-in/locales/ja";
import { ja as shared } from "../../locales/ja";

export const ja = {
  ...shared,
  audit,
  content,
  editors,
  imports,
  signIn,
  problems: { ...shared.problems, ...content.problems, ...editors.problems, ...signIn.problems },
};
