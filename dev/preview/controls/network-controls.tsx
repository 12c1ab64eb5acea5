import { serverDelayMs, serverFails } from "../../stand-ins/network";
import { phone } from "../../stand-ins/phone";
import { Choice, Fold, Toggle } from "../kit";

export function NetworkControls() {
  return (
    <Fold title="Network" summary="Go offline, or slow the server">
      <Choice options={{ Online: true, "Airplane mode": false }} signal={phone.online} />
      <Toggle label="Server errors" signal={serverFails} />
      <Choice options={{ "No delay": 0, "2 s delay": 2000, "15 s delay": 15_000 }} signal={serverDelayMs} />
    </Fold>
  );
}
