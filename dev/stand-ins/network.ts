import axios from "axios";
import { memory, phone } from "./phone";

const baseURL = String(process.env.EXPO_PUBLIC_API_URL);

export const serverDelayMs = memory("serverDelayMs", 0);
export const serverFails = memory("serverFails", false);

/** For the preview's own calls to /dev, which the switches leave alone. */
export const devHttp = axios.create({ baseURL });

/** The app's client: the real server, behind the airplane, delay and error switches. */
export const http = axios.create({
  baseURL,
  async adapter(config) {
    if (!phone.online.get()) throw new Error("Airplane mode is on.");
    const timeout = config.timeout ?? Infinity;
    await new Promise((resolve) => setTimeout(resolve, Math.min(serverDelayMs.get(), timeout)));
    if (serverDelayMs.get() >= timeout) throw new Error("The call timed out.");
    if (serverFails.get()) return { status: 500, statusText: "", headers: {}, data: "", config };
    return axios.getAdapter("xhr")(config);
  },
});
