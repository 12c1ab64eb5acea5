import { useSignal } from "@/hooks/phone/use-signal";
import { PERMISSION_NAMES, type PermissionName } from "@/services/permissions";
import { phone } from "../../stand-ins/phone";
import { Action, Choice, Note, Section } from "../kit";

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  health: "Health data",
  motion: "Motion",
  notifications: "Notifications",
  location: "Location",
  backgroundLocation: "Background location",
  camera: "Camera",
  photos: "Adding photos",
};
const STATE_LABELS = { granted: "allowed", denied: "refused", undetermined: "not asked" };

/** On a phone, a setting changes while the app is in the background. */
function inPhoneSettings(change: () => void) {
  const wasForeground = phone.foreground.get();
  phone.foreground.set(false);
  change();
  setTimeout(() => phone.foreground.set(wasForeground));
}

const precision = {
  ...phone.location.precisionSetting,
  set: (value: "precise" | "approximate" | "off") => inPhoneSettings(() => phone.location.precisionSetting.set(value)),
};

function PermissionSwitch({ name }: { name: PermissionName }) {
  const state = useSignal(phone.permissions[name]);
  return (
    <Action
      label={`${PERMISSION_LABELS[name]}: ${STATE_LABELS[state]}`}
      active={state === "granted"}
      onPress={() => inPhoneSettings(() => phone.permissions[name].set(state === "granted" ? "denied" : "granted"))}
    />
  );
}

export function PermissionControls() {
  return (
    <Section title="The phone's settings">
      {PERMISSION_NAMES.map((name) => (
        <PermissionSwitch key={name} name={name} />
      ))}
      <Note>Location is</Note>
      <Choice
        options={{ Precise: "precise", Approximate: "approximate", "Switched off": "off" } as const}
        signal={precision}
      />
    </Section>
  );
}
