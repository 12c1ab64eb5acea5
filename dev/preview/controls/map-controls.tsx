import { MAX_CUSTOM_SPOTS } from "@/domain/map/custom-spots";
import { addCustomSpots } from "@/test/map";
import { services } from "../../stand-ins/services";
import { Action, Section } from "../kit";

export function MapControls() {
  return (
    <Section title="Map">
      <Action label="Fill my spots to the limit" onPress={() => addCustomSpots(services, MAX_CUSTOM_SPOTS)} />
    </Section>
  );
}
