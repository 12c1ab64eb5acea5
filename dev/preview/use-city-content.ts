import type { ContentItems, ContentKind } from "@machiayumi/contract";
import { useEffect, useState } from "react";
import { listContent } from "@/storage/content";
import { services } from "../stand-ins/services";

/** What the app has cached, for the controls to offer. */
export function useCityContent<Kind extends ContentKind>(kind: Kind): ContentItems[Kind][] {
  const [items, setItems] = useState<ContentItems[Kind][]>([]);
  useEffect(() => {
    const read = () => void listContent(services.db, kind).then(setItems);
    read();
    return services.db.onChange((table) => {
      if (table === "content") read();
    });
  }, [kind]);
  return items;
}
