import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { Sheet } from "@/components/dialog/sheet";
import { Text } from "@/components/display/text";
import { ButtonPair } from "@/components/form/button-pair";
import { Row } from "@/components/layout/row";
import { iconOf } from "@/domain/map/places";
import { useRemoveCustomSpot } from "@/hooks/map/use-places";
import { usePosition } from "@/hooks/phone/use-position";
import type { CustomSpot } from "@/storage/custom-spots";
import { CategoryLabel } from "./category-label";
import { CustomSpotForm } from "./custom-spot-form";
import { DistanceFromMe } from "./distance-from-me";

interface Props {
  spot: CustomSpot;
  seeThrough?: boolean;
  onClose: () => void;
  /** Buttons under the note. */
  children?: ReactNode;
}

export function CustomSpotSheet({ spot, seeThrough, onClose, children }: Props) {
  const { t } = useTranslation();
  const me = usePosition();
  const remove = useRemoveCustomSpot();
  const [step, setStep] = useState<"reading" | "editing" | "deleting">("reading");
  const read = () => setStep("reading");

  if (step === "editing") return <CustomSpotForm title={t("map.custom.editTitle")} spot={spot} onClose={read} />;
  if (step === "deleting") {
    const onPress = () => remove.mutate(spot.id, { onSuccess: onClose });
    return (
      <ConfirmDialog
        title={t("map.custom.deleteTitle", { name: spot.name })}
        confirm={{ label: t("map.custom.delete"), kind: "danger", busy: remove.isPending, onPress }}
        onCancel={read}
      >
        <Text>{t("map.custom.deleteMessage")}</Text>
      </ConfirmDialog>
    );
  }
  return (
    <Sheet title={spot.name} seeThrough={seeThrough} onClose={onClose}>
      <Row spread>
        <CategoryLabel category="mySpot" icon={iconOf(spot)} />
        <DistanceFromMe me={me} to={spot} />
      </Row>
      {spot.note ? <Text>{spot.note}</Text> : null}
      {children}
      <ButtonPair
        first={{ label: t("map.custom.edit"), icon: "pencil", onPress: () => setStep("editing") }}
        second={{ label: t("map.custom.delete"), icon: "trash-can-outline", onPress: () => setStep("deleting") }}
      />
    </Sheet>
  );
}
