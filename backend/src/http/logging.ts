import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** What a log line may hold. */
export const logSerializers = {
  // The route's pattern and never the URL, which can hold a device id.
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  // PostgreSQL's errors have more fields, which quote the row that was refused.
  err: ({ name, code, message, stack = "" }: FastifyError) => ({ type: name, code, message, stack }),
};

export async function logReply(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
}
