import { SEARCH_MAX_LENGTH } from "@machiayumi/contract/admin/paging";
import { Search } from "lucide-react";
import { useEffect, useEffectEvent, useState } from "react";
import { Input } from "./form/controls";

const PAUSE_MS = 200;

interface Props {
  label: string;
  value: string;
  onSearch: (text: string) => void;
}

/** Searches once the typing pauses, and never for kana that are still to be converted. */
export function SearchBox({ label, value, onSearch }: Props) {
  // What has been typed and has not yet come back as `value`.
  const [typed, setTyped] = useState<string | null>(null);
  if (typed === value) setTyped(null);

  const [isComposing, setIsComposing] = useState(false);
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    if (typed === null || isComposing) return;
    const timer = setTimeout(() => search(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, isComposing]);

  return (
    <div className="relative min-w-56 grow">
      <Search className="pointer-events-none absolute inset-y-0 left-3 my-auto text-quiet" />
      <Input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={SEARCH_MAX_LENGTH}
        className="pl-10 text-ellipsis"
        value={typed ?? value}
        onChange={({ target }) => setTyped(target.value)}
        onCompositionStart={() => setIsComposing(true)}
        onCompositionEnd={() => setIsComposing(false)}
      />
    </div>
  );
}
