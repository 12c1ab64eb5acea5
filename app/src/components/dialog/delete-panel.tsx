import { useState, type ReactNode } from "react";
import type { ButtonProps } from "@/components/form/button";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { ConfirmDialog } from "./confirm-dialog";

interface Props {
  label: string;
  question: string;
  confirm: ButtonProps;
  /** What will be lost. */
  children: ReactNode;
}

/** A row that deletes something, once the walker has confirmed it. */
export function DeletePanel({ label, question, confirm, children }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <Panel>
      <ListRow icon="trash-can-outline" color="accent" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog title={question} confirm={{ kind: "danger", ...confirm }} onCancel={() => setAsking(false)}>
          {children}
        </ConfirmDialog>
      )}
    </Panel>
  );
}
