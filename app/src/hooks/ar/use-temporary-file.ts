import { useEffect, useRef, useState } from "react";
import type { TemporaryFile } from "@/services/composer";

/** State that owns a file. The file is removed when it is replaced, or when the component has gone. */
export function useTemporaryFile<File extends TemporaryFile>() {
  const [file, setFile] = useState<File | null>(null);
  const isMounted = useRef(false);

  useEffect(() => file?.remove, [file]);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function hold(next: File | null) {
    if (isMounted.current) setFile(next);
    else next?.remove();
  }

  return [file, hold] as const;
}
