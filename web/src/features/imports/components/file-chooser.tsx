import { IMPORT_LIMITS, refusalForSize, type Refusal } from "@machiayumi/contract/admin/imports";
import { FileText } from "lucide-react";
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
    <div className="flex min-w-0 flex-col gap-3">
      {file && (
        <p className="flex items-center gap-2 font-bold wrap-anywhere">
          <FileText className="text-primary" />
          {file.name}
        </p>
      )}
      <FilePicker
        label={file ? t("imports.file.change") : t("common.chooseFile")}
        hint={t("imports.file.hint", { formats, limit: IMPORT_LIMITS.fileMb })}
        accept={accept}
        onPick={pick}
      />
      {refusal && <RefusalCallout refusal={refusal} />}
    </div>
  );
}
