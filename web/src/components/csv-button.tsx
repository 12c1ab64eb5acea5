import { useMutation } from "@tanstack/react-query";
import type { AxiosResponseTransformer } from "axios";
import { Download } from "lucide-react";
import { api } from "@/api/client";
import { useLanguage } from "@/lib/language";
import { Button, type ButtonProps } from "./button";

/** The file stays bytes, which keeps its byte order mark. A refusal becomes a problem like any other. */
const readRefusal: AxiosResponseTransformer = (bytes: ArrayBuffer, headers): unknown =>
  headers.hasContentType(/json/) ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;

function saveFile(bytes: ArrayBuffer, fileName: string) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: "text/csv" }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads an export, with headings in the editor's language. */
export function CsvButton({ path, fileName, ...button }: ButtonProps & { path: string; fileName: string }) {
  const language = useLanguage();
  const download = useMutation({
    mutationFn: () =>
      api.post<ArrayBuffer>(path, { language }, { responseType: "arraybuffer", transformResponse: readRefusal }),
    onSuccess: ({ data }) => saveFile(data, `${fileName}.csv`),
  });

  return <Button icon={Download} busy={download.isPending} onClick={() => download.mutate()} {...button} />;
}
