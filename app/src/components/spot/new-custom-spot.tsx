import { useTranslation } from "react-i18next";
import { MAX_CUSTOM_SPOTS } from "@/domain/map/custom-spots";
import { useCustomSpots } from "@/hooks/map/use-places";
import type { CustomSpot } from "@/storage/custom-spots";
import { CustomSpotForm } from "./custom-spot-form";
import { LimitDialog } from "./limit-dialog";

interface Props {
  spot: CustomSpot;
  onSaved: () => void;
  onClose: () => void;
}

/** The form for a new spot. At the limit, the walker is told before they have typed anything. */
export function NewCustomSpot({ spot, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const others = useCustomSpots()?.filter(({ id }) => id !== spot.id) ?? [];
  if (others.length >= MAX_CUSTOM_SPOTS) return <LimitDialog onClose={onClose} />;
  return <CustomSpotForm title={t("map.custom.addTitle")} spot={spot} onSaved={onSaved} onClose={onClose} />;
}
