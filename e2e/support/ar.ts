import type { Preview } from "./preview.ts";

/** On the AR tab, answers the prompts for location, the camera and photos. */
export async function setUpAr({ t, press, answerPrompt }: Preview, answers = [true, true, true]): Promise<void> {
  await press(t("ar.access.ask"));
  for (const allow of answers) await answerPrompt(allow);
}

/** Takes a new walker to the AR tab. */
export async function openArTab({ onboard, press }: Preview): Promise<void> {
  await onboard();
  await press("AR", "tab");
}
