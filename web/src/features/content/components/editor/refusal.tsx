import { CONTENT_KINDS } from "@machiayumi/contract";
import { ExternalLink } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { problemMessage, serverProblem } from "@/api/problems";
import { Callout } from "@/components/callout";
import { paths } from "@/config/paths";

/** The server names an item that stands in the way as "<kind>.<id>". */
function obstaclesOf(error: Error) {
  return (serverProblem(error)?.errors ?? []).flatMap(({ path, message }) => {
    const [prefix, id] = path.split(".");
    const kind = CONTENT_KINDS.find((each) => each === prefix);
    return kind && id ? [{ kind, to: paths.editContent(kind, id), title: message }] : [];
  });
}

/** Why a change failed. Its links open in another tab, which leaves the form as it is. */
export function Refusal({ error }: { error: Error }) {
  const { t } = useTranslation();

  return (
    <Callout tone="danger">
      {problemMessage(error)}
      <div className="flex max-h-28 flex-wrap gap-x-5 overflow-y-auto">
        {obstaclesOf(error).map(({ kind, to, title }) => (
          <Link
            key={to}
            to={to}
            target="_blank"
            className="flex items-center gap-1 py-1 font-bold underline -outline-offset-2"
          >
            {t(`kinds.${kind}`)}: {title}
            <ExternalLink className="size-4" />
          </Link>
        ))}
      </div>
    </Callout>
  );
}
