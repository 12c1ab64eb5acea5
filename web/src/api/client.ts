import { MINUTE_MS } from "@machiayumi/contract";
import { OFFICE_HEADER } from "@machiayumi/contract/admin/editors";
import axios from "axios";

export const api = axios.create({ baseURL: "/admin/api", headers: { [OFFICE_HEADER]: "1" }, timeout: 2 * MINUTE_MS });

export async function getJson<Reply>(path: string, params?: object): Promise<Reply> {
  return (await api.get<Reply>(path, { params })).data;
}
