import { zodResolver } from "@hookform/resolvers/zod";
import { newRouteSchema, type RouteImportResult, type RoutePreview } from "@machiayumi/contract/admin/imports";
import { Check } from "lucide-react";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { Choice } from "@/components/form/controls";
import { TextField } from "@/components/form/fields";
import { Form } from "@/components/form/form";
import { Panel } from "@/components/panel";
import { RouteFigures } from "@/components/route-figures";
import { UnsavedGuard } from "@/components/unsaved-guard";
import { useSaveRoute, type PickedFile } from "../../api/imports";
import { Picker } from "../picker";
import { RefusalCallout, SaveError } from "../refusals";

interface Props {
  file: PickedFile;
  preview: RoutePreview;
  /** The preview is still that of the lines that were chosen before. */
  isStale: boolean;
  /** The preview of the lines that are chosen now could not be loaded. */
  hasFailed: boolean;
  onSaved: (result: RouteImportResult) => void;
}

export function SaveRoutePanel({ file, preview, isStale, hasFailed, onSaved }: Props) {
  const { route, chosen, obstacle, existing } = preview;
  const { t } = useTranslation("translation", { keyPrefix: "imports.route.form" });
  const save = useSaveRoute(file, onSaved);
  const [replacedId, setReplacedId] = useState("");
  const replaced = existing.find(({ id }) => id === replacedId);
  // The names follow the chosen lines until the editor types their own.
  const form = useForm({
    resolver: zodResolver(newRouteSchema),
    values: { name: route?.name ?? "", nameEn: route?.nameEn ?? "", publish: true },
    resetOptions: { keepDirtyValues: true },
  });
  const { name, nameEn } = form.formState.dirtyFields;
  const button = {
    variant: "primary",
    icon: Check,
    disabled: !route || hasFailed,
    busy: save.isPending || isStale,
  } as const;

  return (
    <Panel title={t("title")}>
      <UnsavedGuard when={name === true || nameEn === true} />
      {route && <RouteFigures route={route} />}
      {route?.isOffMap && <Callout tone="caution">{t("offMap")}</Callout>}
      {obstacle && <RefusalCallout refusal={obstacle} />}
      {chosen.length === 0 && <Callout>{t("chooseLine")}</Callout>}
      {existing.length > 0 && (
        <Picker
          label={t("target")}
          hint={replaced && t("replaceHint")}
          value={replacedId}
          options={[
            { value: "", label: t("asNew") },
            ...existing.map((each) => ({ value: each.id, label: t("replaces", { name: each.name }) })),
          ]}
          onChange={setReplacedId}
        />
      )}
      {replaced ? (
        <Button {...button} onClick={() => save.mutate({ lines: chosen, replace: replaced.id })}>
          {t("replace")}
        </Button>
      ) : (
        <Form form={form} onSubmit={(fields) => save.mutate({ ...fields, lines: chosen })}>
          <TextField name="name" label={t("name")} />
          <TextField name="nameEn" label={t("nameEn")} lang="en" optional />
          <Choice type="checkbox" label={t("publish")} {...form.register("publish")} />
          <Button {...button} type="submit">
            {t("save")}
          </Button>
        </Form>
      )}
      <SaveError error={save.error} />
    </Panel>
  );
}
