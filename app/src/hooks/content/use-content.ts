import type { ContentItems, ContentKind } from "@machiayumi/contract";
import { pictureUrl } from "@/domain/content/picture-url";
import { useSession } from "@/hooks/session/use-session";
import { useStored, useStoredValue } from "@/hooks/session/use-stored";
import { contentCursor, findContent, listContent } from "@/storage/content";

export function useContent<Kind extends ContentKind>(kind: Kind): ContentItems[Kind][] | undefined {
  return useStored("content", [kind], (sql) => listContent(sql, kind));
}

/** Null when the item is not, or no longer, published. */
export function useContentItem<Kind extends ContentKind>(
  kind: Kind,
  id: string,
): ContentItems[Kind] | null | undefined {
  return useStored("content", [kind, id], (sql) => findContent(sql, kind, id));
}

/** False until the city's content has arrived once. Before that, an empty list means "not fetched", not "none". */
export function useHasContent(): boolean {
  return useStoredValue(contentCursor) !== null;
}

export function usePictureUri(path: string): string {
  const session = useSession();
  return session.pictures.uriOf(pictureUrl(session, path));
}
