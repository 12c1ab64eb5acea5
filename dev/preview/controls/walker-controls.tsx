import { phone } from "../../stand-ins/phone";
import { whileAppIsClosed } from "../app-switch";
import { Action, Choice, Section } from "../kit";
import { frameWidth } from "../phone-frame";
import { loadNewWalker, loadSeasonedWalker } from "../walkers";

export function WalkerControls() {
  return (
    <Section title="Walker and phone">
      <Action label="Load a seasoned walker" onPress={() => whileAppIsClosed(loadSeasonedWalker)} />
      <Action label="Start as a new walker" onPress={() => whileAppIsClosed(loadNewWalker)} />
      <Action label="Restart the app" onPress={whileAppIsClosed} />
      <Choice options={{ Foreground: true, Background: false }} signal={phone.foreground} />
      <Choice options={{ "390 pt": 390, "320 pt": 320 }} signal={frameWidth} />
    </Section>
  );
}
