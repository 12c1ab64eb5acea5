import type { CookieSerializeOptions } from "@fastify/cookie";
import type { FastifyRequest } from "fastify";

export const SESSION_COOKIE = "machiayumi_session";

export function sessionCookieOptions(request: FastifyRequest): CookieSerializeOptions {
  // The browser's Origin shows TLS even where the proxy that ends it has not been named in TRUST_PROXY.
  const secure = request.protocol === "https" || request.headers.origin?.startsWith("https:") === true;
  return { path: "/admin", httpOnly: true, sameSite: "strict", secure };
}

export function sessionTokenOf(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE] ?? "";
}
