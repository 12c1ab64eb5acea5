import type { FastifyInstance } from "fastify";
import { errorCode } from "../database/outage.ts";
import { SetupError } from "../run-program.ts";

/** Listens on every interface, since phones and proxies call from elsewhere. */
export async function listen(server: FastifyInstance, port: number): Promise<void> {
  try {
    await server.listen({ port, host: "0.0.0.0" });
  } catch (error) {
    if (errorCode(error) !== "EADDRINUSE") throw error;
    throw new SetupError(`Port ${port} is in use: stop the program that holds it, or set PORT to another.`);
  }
}
