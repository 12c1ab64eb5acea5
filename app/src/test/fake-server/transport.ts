import { PROBLEM_STATUS, type ProblemCode } from "@machiayumi/contract";
import axios, { type InternalAxiosRequestConfig } from "axios";
import type { Clock } from "@/services/clock";
import { createSignal, type Signal } from "@/utils/signal";

interface FakeRequest {
  /** Such as "PUT /steps/2027-03-10". */
  line: string;
  /** The path's second part: a date or an id. */
  id: string;
  deviceId: string;
  params: Partial<Record<string, string>>;
  body: unknown;
}

interface FakeReply {
  status: number;
  data: unknown;
}

export type Handler = (request: FakeRequest) => FakeReply;
/** Comes between the app and the server, to delay, lose or replace an answer. */
export type Interference = (request: FakeRequest, answer: () => FakeReply) => FakeReply | Promise<FakeReply>;

export const ok = (data: unknown): FakeReply => ({ status: 200, data });

export function refusal(code: ProblemCode): FakeReply {
  const status = PROBLEM_STATUS[code];
  return { status, data: { title: code, status, code, detail: code } };
}

/** A real axios client whose calls go to `handlers`, which are keyed like "PUT /steps/:id". */
export function createTransport(handlers: Partial<Record<string, Handler>>, clock: Clock, online: Signal<boolean>) {
  const requests: FakeRequest[] = [];
  const interference = createSignal<Interference | null>(null);

  async function send({ method = "", url = "", headers, params, data }: InternalAxiosRequestConfig<string>) {
    if (!online.get()) throw new Error("Network Error");
    const line = `${method.toUpperCase()} ${url}`;
    const request: FakeRequest = {
      line,
      id: url.split("/")[2] ?? "",
      deviceId: String(headers.Authorization).replace("Bearer ", ""),
      params: (params ?? {}) as FakeRequest["params"],
      body: data && JSON.parse(data),
    };
    requests.push(request);

    const handler = handlers[line.replace(/( \/\w+\/)[^/]+/, "$1:id")];
    const answer = () => handler?.(request) ?? refusal("not_found");
    return interference.get()?.(request, answer) ?? answer();
  }

  const http = axios.create({
    baseURL: "https://city.test",
    adapter: (config: InternalAxiosRequestConfig<string>) =>
      new Promise((resolve, reject) => {
        const cancelTimeout = clock.after(config.timeout ?? Infinity, () => reject(new Error("Timeout")));
        void send(config)
          .then(
            ({ status, data }) => resolve({ status, data: JSON.stringify(data), statusText: "", headers: {}, config }),
            reject,
          )
          .finally(cancelTimeout);
      }),
  });

  return { http, requests, interfere: interference.set };
}
