import { city, offsetPosition } from "@machiayumi/contract";
import { useSignal } from "@/hooks/phone/use-signal";
import { phone } from "../../stand-ins/phone";
import { Action, Fold, Note } from "../kit";

const MOVES = { north: { northM: 50 }, east: { eastM: 50 }, south: { northM: -50 }, west: { eastM: -50 } };

export function PositionControls() {
  const position = useSignal(phone.location.position);
  const { moveTo } = phone.location;
  return (
    <Fold title="Location" summary="Move, or change the accuracy">
      {Object.entries(MOVES).map(([direction, offset]) => (
        <Action key={direction} label={`50 m ${direction}`} onPress={() => moveTo(offsetPosition(position, offset))} />
      ))}
      <Action label="Town centre" onPress={() => moveTo(city.centre)} />
      {[8, 40, 150].map((accuracyM) => (
        <Action
          key={accuracyM}
          label={`±${accuracyM} m`}
          active={accuracyM === position.accuracyM}
          onPress={() => moveTo(position, accuracyM)}
        />
      ))}
      <Note>
        {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
      </Note>
    </Fold>
  );
}
