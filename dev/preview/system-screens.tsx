import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSignal } from "@/hooks/phone/use-signal";
import type { PermissionName } from "@/services/permissions";
import { phone } from "../stand-ins/phone";
import { PERMISSION_LABELS, PermissionControls } from "./controls/permission-controls";
import { Action, Note, Section } from "./kit";

function Cover({ children }: { children: ReactNode }) {
  return <View style={[StyleSheet.absoluteFill, styles.cover]}>{children}</View>;
}

function PermissionPrompt() {
  const [prompt, setPrompt] = useState<{ name: PermissionName; resolve: (allowed: boolean) => void }>();
  useEffect(() => phone.permissions.answerWith((name) => new Promise((resolve) => setPrompt({ name, resolve }))), []);
  if (!prompt) return null;

  const answer = (allowed: boolean) => {
    setPrompt(undefined);
    prompt.resolve(allowed);
  };
  return (
    <Cover>
      <Section title={`Machiayumi asks for: ${PERMISSION_LABELS[prompt.name]}`}>
        <Note>On a phone, this is the system's own prompt.</Note>
        <Action label="許可しない / Refuse" onPress={() => answer(false)} />
        <Action label="許可 / Allow" active onPress={() => answer(true)} />
      </Section>
    </Cover>
  );
}

function OutsideTheApp() {
  useEffect(() => phone.system.opened.subscribe(() => phone.foreground.set(false)), []);
  if (useSignal(phone.foreground)) return null;
  return (
    <Cover>
      <Section title="The app is in the background">
        <Action label="Return to the app" active onPress={() => phone.foreground.set(true)} />
      </Section>
      <PermissionControls />
    </Cover>
  );
}

/** What the phone itself draws over the app. */
export function SystemScreens() {
  return (
    <>
      <PermissionPrompt />
      <OutsideTheApp />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "center", gap: 12, padding: 24, backgroundColor: "rgba(0, 0, 0, 0.6)" },
});
