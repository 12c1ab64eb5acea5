import {
  refusalSchema,
  type Refusal,
  type RouteImportOptions,
  type RouteImportResult,
  type RoutePreview,
  type SpotImportOptions,
  type SpotImportReport,
} from "@machiayumi/contract/admin/imports";
import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { z } from "zod";
import { api } from "@/api/client";
import { CONTENT_KEY } from "@/api/content";

/** A copy taken when the file was picked, so what is saved is what was previewed even if the file changes. */
export interface PickedFile {
  /** Differs each time that a file is picked. */
  key: number;
  name: string;
  bytes: ArrayBuffer;
}

export type SpotChoices = Omit<SpotImportOptions, "category" | "publish">;

const refusedSchema = z.object({ refusal: refusalSchema });

export function refusalOf(error: unknown): Refusal | undefined {
  return isAxiosError(error) ? refusedSchema.safeParse(error.response?.data).data?.refusal : undefined;
}

async function upload<Reply>(path: string, file: PickedFile, options: object, signal?: AbortSignal) {
  const reply = await api.post<Reply>(`/imports/${path}`, file.bytes, {
    headers: { "content-type": "application/octet-stream" },
    params: { fileName: file.name, options: JSON.stringify(options) },
    signal,
  });
  return reply.data;
}

function useFilePreview<Reply>(path: string, file: PickedFile, options: object) {
  return useQuery({
    queryKey: ["imports", path, file.key, options],
    queryFn: ({ signal }) => upload<Reply>(`${path}/preview`, file, options, signal),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}

function useSave<Options extends object, Reply>(path: string, file: PickedFile, onSaved: (reply: Reply) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (options: Options) => upload<Reply>(path, file, options),
    meta: { showsOwnError: true },
    onSuccess(reply) {
      void queryClient.invalidateQueries({ queryKey: CONTENT_KEY });
      onSaved(reply);
    },
  });
}

export function useSpotPreview(file: PickedFile, options: Omit<SpotImportOptions, "publish">) {
  return useFilePreview<SpotImportReport>("spots", file, options);
}

export function useSaveSpots(file: PickedFile, onSaved: (report: SpotImportReport) => void) {
  return useSave<SpotImportOptions, SpotImportReport>("spots", file, onSaved);
}

export function useRoutePreview(file: PickedFile, lines: number[] | undefined) {
  return useFilePreview<RoutePreview>("route", file, { lines });
}

export function useSaveRoute(file: PickedFile, onSaved: (result: RouteImportResult) => void) {
  return useSave<RouteImportOptions, RouteImportResult>("route", file, onSaved);
}
