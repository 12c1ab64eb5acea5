import type { ArAsset, Campaign } from "@machiayumi/contract";
import { useQuery } from "@tanstack/react-query";
import { MapPin, X } from "lucide-react";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { contentQuery } from "@/api/content";
import { problemMessage } from "@/api/problems";
import { Button, IconButton } from "@/components/button";
import { FieldGroup } from "@/components/form/field";
import { ItemHeading } from "../item-heading";
import { StatusBadge } from "../status-badge";
import { SpotPickerDialog } from "./spot-picker-dialog";

export function ArSpotField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ArAsset, "spotId">({ name: "spotId" });
  const [picking, setPicking] = useState(false);

  function choose(spotId: string) {
    field.onChange(spotId);
    setPicking(false);
  }

  return (
    <FieldGroup label={t("content.fields.spotId")} error={fieldState.error?.message}>
      {field.value && <ChosenSpot id={field.value} />}
      <Button icon={MapPin} className="self-start" onClick={() => setPicking(true)}>
        {field.value ? t("content.spotPicker.change") : t("content.spotPicker.title")}
      </Button>
      {picking && <SpotPickerDialog chosen={[field.value]} onToggle={choose} onClose={() => setPicking(false)} />}
    </FieldGroup>
  );
}

export function StampSpotsField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Campaign, "requiredCheckins">({ name: "requiredCheckins" });
  const [picking, setPicking] = useState(false);
  const chosen = field.value;

  function toggle(spotId: string) {
    field.onChange(chosen.includes(spotId) ? chosen.filter((id) => id !== spotId) : [...chosen, spotId]);
  }

  return (
    <FieldGroup optional label={t("content.fields.requiredCheckins")} error={fieldState.error?.message}>
      {chosen.map((id) => (
        <ChosenSpot key={id} id={id} onRemove={() => toggle(id)} />
      ))}
      <Button icon={MapPin} className="self-start" onClick={() => setPicking(true)}>
        {t("content.spotPicker.title")}
      </Button>
      {picking && <SpotPickerDialog chosen={chosen} onToggle={toggle} onClose={() => setPicking(false)} />}
    </FieldGroup>
  );
}

function ChosenSpot({ id, onRemove }: { id: string; onRemove?: () => void }) {
  const { t } = useTranslation();
  const { data: spot, error } = useQuery(contentQuery("spots", id));

  return (
    <div className="flex min-h-16 items-center gap-2 rounded-lg bg-ground p-2">
      {spot ? (
        <ItemHeading kind="spots" record={spot} />
      ) : (
        <span className="flex-1 px-2 text-quiet">{error ? problemMessage(error) : t("common.loading")}</span>
      )}
      {spot && spot.status !== "published" && <StatusBadge status={spot.status} />}
      {onRemove && (
        <IconButton icon={X} label={t("content.spotPicker.remove", { name: spot?.title ?? id })} onClick={onRemove} />
      )}
    </div>
  );
}
