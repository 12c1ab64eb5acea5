import { useState } from "react";
import { phone } from "../../stand-ins/phone";
import { whileAppIsClosed } from "../app-switch";
import { Action, Choice, Note, Section } from "../kit";
import { frameWidth } from "../phone-frame";
import { loadNewWalker, loadSeasonedWalker } from "../walkers";

const INVITATION = "A seasoned walker skips onboarding, with a month of steps, stamps and walks.";

export function WalkerControls() {
  const [note, setNote] = useState(INVITATION);

  async function load(walker: () => Promise<void>) {
    setNote("Loading the walker…");
    try {
      await whileAppIsClosed(walker);
      setNote(INVITATION);
    } catch (error) {
      setNote(`The walker was not loaded whole. ${String(error)}`);
    }
  }

  return (
    <Section title="Walker and phone">
      <Action label="Load a seasoned walker" onPress={() => load(loadSeasonedWalker)} />
      <Action label="Start as a new walker" onPress={() => load(loadNewWalker)} />
      <Action label="Restart the app" onPress={whileAppIsClosed} />
      <Note>{note}</Note>
      <Choice options={{ Foreground: true, Background: false }} signal={phone.foreground} />
      <Choice options={{ "390 pt": 390, "320 pt": 320 }} signal={frameWidth} />
    </Section>
  );
}
