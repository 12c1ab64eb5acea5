import { problemSchema, SECOND_MS } from "@machiayumi/contract";
import type { AxiosInstance } from "axios";
import type { z } from "zod";
import { RefusedError, UnreachableError } from "@/utils/errors";

export const CALL_TIMEOUT_MS = 10 * SECOND_MS;

interface Call<Reply> {
  method: "GET" | "PUT" | "POST" | "DELETE";
  url: string;
  params?: Record<string, string | undefined>;
  data?: unknown;
  timeout?: number;
  /** A 204 is checked as null. */
  reply: z.ZodType<Reply>;
}

/** Resolves to the checked reply, or rejects with a RefusedError or an UnreachableError. */
export type Api = <Reply>(call: Call<Reply>) => Promise<Reply>;

export function createApi(http: AxiosInstance, deviceId: string, signal?: AbortSignal): Api {
  const headers = { Authorization: `Bearer ${deviceId}` };

  return async ({ reply, ...call }) => {
    const { status, data } = await http
      .request<unknown>({ timeout: CALL_TIMEOUT_MS, ...call, headers, signal, validateStatus: null })
      // The cause is dropped because it holds the id.
      .catch(() => Promise.reject(new UnreachableError("The server did not answer.")));

    // A Wi-Fi sign-in page answers with any status, so only a body of the right shape counts as the city's.
    const accepted = reply.safeParse(status === 204 ? null : data);
    if (status < 300 && accepted.success) return accepted.data;

    const problem = problemSchema.safeParse(data);
    const willPass = status === 408 || status === 429 || status >= 500;
    if (problem.success && !willPass) throw new RefusedError(problem.data);
    throw new UnreachableError(`The answer, with status ${status}, was not usable.`);
  };
}
