import type { Editor, ListedEditor } from "@machiayumi/contract/admin/editors";
import { useQuery } from "@tanstack/react-query";
import { KeyRound, Trash2, UserPlus } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignedInEditor } from "@/api/session";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { ConfirmButton } from "@/components/confirm";
import { Initial } from "@/components/initial";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { Loaded } from "@/components/states";
import { Table, type Column } from "@/components/table";
import { useFormat } from "@/hooks/use-format";
import { editorsQuery, useRemoveEditor } from "../api/editors";
import { AddEditorDialog, ResetPasswordDialog } from "./editor-dialogs";

export function EditorsPage() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useSignedInEditor();
  const editors = useQuery(editorsQuery);
  const [adding, setAdding] = useState(false);

  const columns: Column<ListedEditor>[] = [
    { header: t("editors.name"), cell: (editor) => <Person editor={editor} /> },
    {
      header: t("editors.lastSignIn"),
      cell: ({ lastSignInAt }) => (lastSignInAt ? format.dateTime(lastSignInAt) : t("editors.never")),
      className: "whitespace-nowrap text-quiet max-md:hidden",
    },
    {
      header: t("common.actions"),
      cell: (editor) =>
        editor.id === me.id ? <Badge tone="info">{t("editors.you")}</Badge> : <ColleagueActions editor={editor} />,
      className: "text-right whitespace-nowrap",
    },
  ];

  return (
    <Page
      title={t("editors.title")}
      description={t("editors.description")}
      actions={
        <Button variant="primary" icon={UserPlus} onClick={() => setAdding(true)}>
          {t("editors.add")}
        </Button>
      }
    >
      <Panel>
        <Loaded query={editors}>
          {(rows) => <Table label={t("editors.title")} columns={columns} rows={rows} rowKey={({ id }) => id} />}
        </Loaded>
      </Panel>
      {adding && <AddEditorDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}

function Person({ editor: { name, email } }: { editor: Editor }) {
  return (
    <div className="flex items-center gap-3">
      <span className="max-sm:hidden">
        <Initial name={name} />
      </span>
      <div className="leading-snug wrap-anywhere">
        <div className="font-bold">{name}</div>
        <div className="text-sm text-quiet">{email}</div>
      </div>
    </div>
  );
}

function ColleagueActions({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const removing = useRemoveEditor(editor);
  const [resetting, setResetting] = useState(false);
  const { name } = editor;
  const question = {
    title: t("editors.removeFor", { name }),
    description: t("editors.removeQuestion"),
    confirmLabel: t("editors.remove"),
    danger: true,
  };

  return (
    <div role="group" aria-label={name}>
      <Button variant="quiet" icon={KeyRound} className="px-3" onClick={() => setResetting(true)}>
        <span className="max-sm:sr-only">{t("editors.reset")}</span>
      </Button>
      <ConfirmButton
        variant="quietDanger"
        icon={Trash2}
        className="px-3"
        busy={removing.isPending}
        question={question}
        onConfirm={removing.mutate}
      >
        <span className="max-sm:sr-only">{t("editors.remove")}</span>
      </ConfirmButton>
      {resetting && <ResetPasswordDialog editor={editor} onClose={() => setResetting(false)} />}
    </div>
  );
}
