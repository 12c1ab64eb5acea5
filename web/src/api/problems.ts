import { problemSchema, type Problem } from "@machiayumi/contract";
import { isAxiosError } from "axios";
import { t } from "i18next";
import { textForCode } from "@/lib/language";

export function serverProblem(error: unknown): Problem | undefined {
  return isAxiosError(error) ? problemSchema.safeParse(error.response?.data).data : undefined;
}

/** What went wrong and what to do about it, in the editor's language. */
export function problemMessage(error: unknown): string {
  const problem = serverProblem(error);
  if (problem) return textForCode("problems", problem.code) ?? problem.detail;
  return isAxiosError(error) ? t("problems.no_connection") : t("problems.internal_error");
}
