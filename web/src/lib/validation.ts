import { t } from "i18next";
import type { z } from "zod";

/** Words zod's own checks in the editor's language. A schema's refinements give codes, which the fields translate. */
export function issueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === "") return t("validation.required");

  switch (issue.code) {
    case "too_small": {
      const limit = issue.minimum.toLocaleString();
      if (issue.origin === "string") return t("validation.tooShort", { limit });
      if (issue.origin === "array") return t("validation.tooFew", { limit });
      return issue.inclusive ? t("validation.atLeast", { limit }) : t("validation.moreThan", { limit });
    }
    case "too_big": {
      const limit = issue.maximum.toLocaleString();
      if (issue.origin === "string") return t("validation.tooLong", { limit });
      if (issue.origin === "array") return t("validation.tooMany", { limit });
      return t("validation.atMost", { limit });
    }
    case "invalid_type":
      return issue.expected === "int" ? t("validation.wholeNumber") : t("validation.number");
    case "invalid_format":
      return issue.format === "email" ? t("validation.email") : t("validation.invalid");
    default:
      return t("validation.invalid");
  }
}
