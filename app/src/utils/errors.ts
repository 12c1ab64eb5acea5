import type { Problem, ProblemCode } from "@machiayumi/contract";

/** The city's server gave no usable answer: no connection, too slow, overloaded, or a Wi-Fi sign-in page. */
export class UnreachableError extends Error {}

/** The city's server understood the call and said no. */
export class RefusedError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.code);
    this.problem = problem;
  }
}

/** Stops work that was still under way when the walker deleted their data. */
export class SessionEndedError extends Error {}

export function isRefusal(error: unknown, code: ProblemCode): boolean {
  return error instanceof RefusedError && error.problem.code === code;
}

/** For background work that nobody waits on and that will run again. Being offline is normal and is not logged. */
export function logFailure(error: unknown): void {
  if (error instanceof UnreachableError || error instanceof SessionEndedError) return;
  console.warn(error);
}
