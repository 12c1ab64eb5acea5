import { CONTENT_KINDS } from "@machiayumi/contract";
import type { ItemName } from "@machiayumi/contract/admin/content";
import { problemMessage, serverProblem } from "@/api/problems";
import { Callout } from "@/components/callout";
import { ItemLink } from "../item-link";

/** The server names an item that stands in the way as "<kind>.<id>". */
function obstaclesOf(error: Error): ItemName[] {
  return (serverProblem(error)?.errors ?? []).flatMap(({ path, message }) => {
    const [prefix, id] = path.split(".");
    const kind = CONTENT_KINDS.find((each) => each === prefix);
    return kind && id ? [{ kind, id, title: message }] : [];
  });
}

/** Why a change failed, with links to whatever is in the way. */
export function Refusal({ error }: { error: Error }) {
  return (
    <Callout tone="danger">
      {problemMessage(error)}
      <div className="flex max-h-28 flex-wrap gap-x-5 overflow-y-auto">
        {obstaclesOf(error).map((obstacle) => (
          <ItemLink key={obstacle.kind + obstacle.id} {...obstacle} />
        ))}
      </div>
    </Callout>
  );
}
