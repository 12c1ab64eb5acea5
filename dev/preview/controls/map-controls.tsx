import { MAX_CUSTOM_SPOTS } from "@/domain/map/custom-spots";
import { addCustomSpots } from "@/test/map";
import { services } from "../../stand-ins/services";
import { Action, Fold } from "../kit";

export function MapControls() {
  return (
    <Fold title="Map" summary="Reach the limit of saved spots">
      <Action label="Fill my spots to the limit" onPress={() => addCustomSpots(services, MAX_CUSTOM_SPOTS)} />
    </Fold>
  );
}
