import type { Services } from "@/services";

export function pictureUrl({ http }: Services, path: string): string {
  return http.getUri({ url: path });
}
