import { fastify } from "fastify";
import { z } from "zod";

const notificationSchema = z.looseObject({
  tokens: z.array(z.string().min(1)).min(1).max(500),
  platform: z.literal([1, 2]),
  title: z.string(),
});
type GatewayNotification = z.infer<typeof notificationSchema>;

const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

/** gorush in sync mode, on loopback. `errors` gives the tokens that fail, and `outage` replaces every answer. */
export async function startMockGateway(onNotification: (notification: GatewayNotification) => void) {
  const state = {
    errors: new Map<string, string>(),
    hidesTokens: true,
    bearer: undefined as string | undefined,
    outage: undefined as { status: number; body: unknown } | undefined,
  };
  const shown = (token: string) => (state.hidesTokens ? token.replace(/^.{10}|.{10}$/g, "**********") : token);

  const server = fastify();
  server.post("/api/push", async (request, reply) => {
    if (state.outage) return reply.code(state.outage.status).send(state.outage.body);
    if (state.bearer && request.headers.authorization !== `Bearer ${state.bearer}`) return reply.code(401).send();

    const { notifications } = requestSchema.parse(request.body);
    notifications.forEach(onNotification);
    const tokens = notifications.flatMap((notification) => notification.tokens);
    const logs = tokens
      .filter((token) => state.errors.has(token))
      .map((token) => ({ type: "failed-push", token: shown(token), error: state.errors.get(token) }));
    return { success: "ok", counts: tokens.length, logs };
  });

  const url = await server.listen({ host: "127.0.0.1", port: 0 });
  return { url, state, [Symbol.asyncDispose]: () => server.close() };
}
