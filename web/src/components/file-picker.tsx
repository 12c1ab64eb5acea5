import { LoaderCircle, Upload } from "lucide-react";
import { useState, type ChangeEvent } from "react";
import { useTranslation } from "react-i18next";
import { cn } from "@/lib/cn";

interface Props {
  label: string;
  /** The formats and limits. */
  hint: string;
  accept: string;
  busy?: boolean;
  onPick: (file: File) => void;
}

/** An invisible file input covers the box, so clicking, dropping and the keyboard all work as the browser's own. */
export function FilePicker({ label, hint, accept, busy = false, onPick }: Props) {
  const { t } = useTranslation();
  const [draggedOver, setDraggedOver] = useState(false);

  function pick({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file && !busy) onPick(file);
    // Otherwise choosing the same file again would not count as a change.
    target.value = "";
  }

  return (
    <label
      className={cn(
        "relative flex flex-col items-center gap-1 rounded-lg border border-dashed border-outline p-5 text-center outline-offset-2 outline-primary hover:bg-ground has-focus-visible:outline-2",
        draggedOver && "border-primary bg-primary-soft",
      )}
    >
      <span className="flex items-center gap-2 font-bold text-primary">
        {busy ? <LoaderCircle className="motion-safe:animate-spin" /> : <Upload />}
        {label}
      </span>
      <span className="text-sm text-quiet">{t("common.orDropFile")}</span>
      <span className="text-sm text-quiet">{hint}</span>
      <input
        type="file"
        accept={accept}
        aria-busy={busy}
        className="absolute inset-0 size-full cursor-pointer opacity-0 file:cursor-pointer"
        onChange={pick}
        onDragEnter={() => setDraggedOver(true)}
        onDragLeave={() => setDraggedOver(false)}
        onDrop={() => setDraggedOver(false)}
      />
    </label>
  );
}
