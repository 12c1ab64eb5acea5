import { z } from "zod";
import { SetupError } from "./run-program.ts";

export interface Settings {
  databaseUrl: string;
  port: number;
  /** The proxies whose X-Forwarded-* headers are believed. */
  trustedProxies: string[];
  /** For each walker, in each server process. */
  rateLimitPerMinute: number;
  pushGatewayUrl?: string;
  pushGatewayToken?: string;
  pushIosTopic?: string;
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])]);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxySchema))
    .default([]),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  PUSH_GATEWAY_URL: z
    .url({ protocol: /^https?$/ })
    .refine((url) => !url.includes("@"))
    .optional(),
  PUSH_GATEWAY_TOKEN: z
    .string()
    .regex(/^[\x21-\x7e]+$/)
    .optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
});

const EXPECTED: Record<keyof typeof environmentSchema.shape, string> = {
  DATABASE_URL: "PostgreSQL's address, such as postgres://user:password@localhost:5432/machiayumi",
  PORT: "a port number, such as 4000",
  TRUST_PROXY: "your proxies' addresses or ranges with commas between, such as loopback or 10.0.0.0/8",
  RATE_LIMIT_PER_MINUTE: "a whole number of requests, such as 600",
  PUSH_GATEWAY_URL: "the push gateway's http or https address, with no password in it",
  PUSH_GATEWAY_TOKEN: "a bearer token that the push gateway accepts",
  PUSH_IOS_TOPIC: "the iOS app's bundle identifier",
};

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // Service managers pass a variable that was left blank as an empty string.
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const name = environmentSchema.keyof().parse(error.issues[0]?.path[0]);
    throw new SetupError(`Set ${name} to ${EXPECTED[name]}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    trustedProxies: data.TRUST_PROXY,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    pushGatewayUrl: data.PUSH_GATEWAY_URL,
    pushGatewayToken: data.PUSH_GATEWAY_TOKEN,
    pushIosTopic: data.PUSH_IOS_TOPIC,
  };
}
