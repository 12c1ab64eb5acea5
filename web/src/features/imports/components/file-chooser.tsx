import { IMPORT_LIMITS, refusalForSize, type Refusal } from "@machiayumi/contract/admin/imports";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { FilePicker } from "@/components/file-picker";
import type { PickedFile } from "../api/imports";
import { RefusalCallout } from "./refusals";

interface Props {
  accept: string;
  formats: string;
  file: PickedFile | undefined;
  onChange: (file: PickedFile | undefined) => void;
}

export function FileChooser({ accept, formats, file, onChange }: Props) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState<Refusal>();

  function pick(picked: File) {
    const wrongSize = refusalForSize(picked.size);
    setRefusal(wrongSize);
    onChange(undefined);
    if (wrongSize) return;
    picked.arrayBuffer().then(
      (bytes) => onChange({ key: performance.now(), name: picked.name, bytes }),
      () => toast.error(t("imports.file.unreadable")),
    );
  }

  return (
    <div className="flex min-w-0 flex-col gap-3 wrap-anywhere *:first:grow *:first:justify-center">
      <FilePicker
        label={file?.name ?? t("common.chooseFile")}
        hint={file ? t("imports.file.change") : t("imports.file.hint", { formats, limit: IMPORT_LIMITS.fileMb })}
        accept={accept}
        onPick={pick}
      />
      {refusal && <RefusalCallout refusal={refusal} />}
    </div>
  );
}
