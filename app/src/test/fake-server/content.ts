import { CONTENT_KINDS, type ContentItems, type ContentKind } from "@machiayumi/contract";
import { ok, type Handler } from "./transport";

interface Change {
  kind: ContentKind;
  id: string;
  item: object | null;
  number: number;
}

export function createFakeContent() {
  const latest = new Map<string, Change>();
  let changeCount = 0;

  function record(kind: ContentKind, id: string, item: object | null) {
    changeCount += 1;
    latest.set(`${kind} ${id}`, { kind, id, item, number: changeCount });
  }

  const handlers: Record<string, Handler> = {
    "GET /content": ({ params: { since } }) => {
      const changes = [...latest.values()].filter(({ number }) => number > Number(since ?? 0));
      const itemsOf = (wanted: ContentKind) =>
        changes.flatMap(({ kind, item }) => (kind === wanted && item ? [item] : []));
      return ok({
        ...Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, itemsOf(kind)])),
        removed: changes.filter(({ item }) => !item).map(({ kind, id }) => ({ kind, id })),
        cursor: String(changeCount),
        full: since === undefined,
      });
    },
  };

  return {
    handlers,
    publish: <Kind extends ContentKind>(kind: Kind, ...items: ContentItems[Kind][]) =>
      items.forEach((item) => record(kind, item.id, item)),
    withdraw: (kind: ContentKind, id: string) => record(kind, id, null),
    find: <Kind extends ContentKind>(kind: Kind, id: string) =>
      latest.get(`${kind} ${id}`)?.item as ContentItems[Kind] | null | undefined,
  };
}

export type FakeContent = ReturnType<typeof createFakeContent>;
