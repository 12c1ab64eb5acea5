import { REFUSAL_MESSAGES } from "@machiayumi/contract/admin/import-messages";
import type { Refusal } from "@machiayumi/contract/admin/imports";
import { ADMIN_PROBLEM_STATUS } from "@machiayumi/contract/admin/problems";
import { ProblemError } from "../http/problem.ts";
import { fillMessage } from "./wording.ts";

/** The reply carries `refusal`, from which the back office words the message in the editor's language. */
export class ImportRefused extends ProblemError {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    const detail = fillMessage(REFUSAL_MESSAGES[refusal.reason], refusal);
    super({ status: ADMIN_PROBLEM_STATUS.import_refused, code: "import_refused", detail, refusal });
    this.refusal = refusal;
  }
}

/** Turns a parser's complaint into a refusal. One of ours, thrown from inside the parser, stays as it is. */
export function asRefusal(error: unknown): ImportRefused {
  if (error instanceof ImportRefused) return error;
  const complaint = error instanceof Error ? error.message : String(error);
  return new ImportRefused({ reason: "damaged_file", value: complaint.replace(/\s+/g, " ") });
}
