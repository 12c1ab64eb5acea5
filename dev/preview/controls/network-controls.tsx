import { serverDelayMs, serverFails } from "../../stand-ins/network";
import { phone } from "../../stand-ins/phone";
import { Choice, Section, Toggle } from "../kit";

export function NetworkControls() {
  return (
    <Section title="Network">
      <Choice options={{ Online: true, "Airplane mode": false }} signal={phone.online} />
      <Toggle label="Server errors" signal={serverFails} />
      <Choice options={{ "No delay": 0, "2 s delay": 2000, "15 s delay": 15_000 }} signal={serverDelayMs} />
    </Section>
  );
}
