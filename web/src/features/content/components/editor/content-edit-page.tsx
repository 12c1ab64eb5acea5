import type { ContentKind } from "@machiayumi/contract";
import { useParams } from "react-router";
import { Loaded } from "@/components/states";
import { useLatestRecord } from "../../api/changes";
import { ItemEditor } from "./item-editor";

export function ContentEditPage({ kind }: { kind: ContentKind }) {
  const { id } = useParams();
  return id ? <StoredItemEditor key={id} kind={kind} id={id} /> : <ItemEditor kind={kind} />;
}

function StoredItemEditor({ kind, id }: { kind: ContentKind; id: string }) {
  return <Loaded query={useLatestRecord(kind, id)}>{(record) => <ItemEditor kind={kind} opened={record} />}</Loaded>;
}
