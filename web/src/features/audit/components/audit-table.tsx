import type { AuditLine } from "@machiayumi/contract/admin/audit";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { Table, type Column } from "@/components/table";
import { Thumbnail } from "@/components/thumbnail";
import { paths } from "@/config/paths";
import { useFormat } from "@/hooks/use-format";

export function AuditTable({ lines }: { lines: AuditLine[] }) {
  const { t } = useTranslation();
  const format = useFormat();

  const when = ({ at }: AuditLine) => format.dateTime(at);
  const who = ({ editorName }: AuditLine) => editorName ?? t("audit.command");

  const columns: Column<AuditLine>[] = [
    { header: t("audit.time"), cell: when, className: "text-sm whitespace-nowrap text-quiet max-md:hidden" },
    {
      header: t("audit.editor"),
      className: "max-md:hidden",
      cell: (line) => (
        <>
          <div>{who(line)}</div>
          <div className="text-sm text-quiet">{line.editorEmail}</div>
        </>
      ),
    },
    {
      header: t("audit.action"),
      cell: (line) => (
        <>
          <div className="font-bold">{t(`audit.actions.${line.action}`)}</div>
          <div className="text-sm text-quiet md:hidden">
            <div>{who(line)}</div>
            {when(line)}
          </div>
        </>
      ),
    },
    { header: t("audit.subject"), cell: (line) => <Subject line={line} />, className: "w-2/5 wrap-anywhere" },
  ];

  return <Table label={t("audit.title")} columns={columns} rows={lines} rowKey={({ id }) => id} />;
}

function Subject({ line: { action, subject, kind, itemId } }: { line: AuditLine }) {
  const { t } = useTranslation();

  if (action === "image_uploaded") return <Thumbnail image={subject} />;
  if (!kind) return subject;
  return (
    <>
      {itemId ? (
        <Link to={paths.editContent(kind, itemId)} className="text-primary underline underline-offset-4">
          {subject}
        </Link>
      ) : (
        subject
      )}
      <div className="text-sm text-quiet">{t(`kinds.${kind}`)}</div>
    </>
  );
}
