import { STATUS_CODES } from "node:http";
import { type Problem, PROBLEM_STATUS } from "@machiayumi/contract";
import { ADMIN_PROBLEM_STATUS } from "@machiayumi/contract/admin/problems";

/** A refusal. Thrown anywhere under a route, it becomes the `application/problem+json` reply. */
export class ProblemError extends Error {
  readonly body: Problem;

  /** Any further members of `body` are sent as they are. */
  constructor(body: Omit<Problem, "title"> & Record<string, unknown>) {
    super(body.detail);
    this.body = { title: STATUS_CODES[body.status] ?? "Error", ...body };
  }
}

/** Makes the `problem` function for a table of codes and their HTTP statuses. */
export function defineProblems<Code extends string>(statuses: Record<Code, number>) {
  return (code: Code, detail: string, errors?: Problem["errors"]) =>
    new ProblemError({ status: statuses[code], code, detail, errors });
}

/** `throw problem("future_date", "That day has not begun in the city.")` */
export const problem = defineProblems(PROBLEM_STATUS);
export const adminProblem = defineProblems(ADMIN_PROBLEM_STATUS);
