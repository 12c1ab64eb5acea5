import "i18next";
import type { Texts } from "@/i18n/texts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}
