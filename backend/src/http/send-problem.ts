import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseOutage } from "../database/outage.ts";
import { problem, ProblemError } from "./problem.ts";

const MAX_REPORTED_FIELDS = 20;

function invalidRequest({ validation = [], validationContext = "body" }: FastifyError): ProblemError {
  const errors = validation.slice(0, MAX_REPORTED_FIELDS).map(({ instancePath, message = "Invalid input" }) => ({
    path: instancePath.slice(1).replaceAll("/", "."),
    message,
  }));
  const detail = errors.map(({ path, message }) => `${path || validationContext}: ${message}`).join("; ");
  return problem("invalid_request", detail, errors);
}

function toProblem(error: FastifyError): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error.validation) return invalidRequest(error);

  const status = error.statusCode ?? 500;
  if (status === 413) return problem("body_too_large", "The request's body is larger than this call accepts.");
  if (status === 415) return problem("unsupported_media_type", "This call does not accept that Content-Type.");
  if (status < 500) return problem("invalid_request", error.message);
  if (isDatabaseOutage(error)) return problem("unavailable", "The database is out of reach. Try again shortly.");
  return problem("internal_error", "The server failed to handle the request.");
}

/** Answers any error as a problem. What a 5xx hides from the caller goes to the log. */
export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { body } = toProblem(error);
  if (body.status >= 500) request.log.error({ err: error }, body.detail);
  void reply.status(body.status).type("application/problem+json").send(JSON.stringify(body));
}
