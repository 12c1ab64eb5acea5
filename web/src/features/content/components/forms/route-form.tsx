import { PathPanel } from "../fields/path-panel";
import { BilingualField, TextsPanel } from "../fields/texts-panel";

export function RouteForm() {
  return (
    <>
      <PathPanel />
      <TextsPanel>
        <BilingualField name="name" />
        <BilingualField name="description" />
      </TextsPanel>
    </>
  );
}
