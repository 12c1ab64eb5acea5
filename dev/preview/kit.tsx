import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { useSignal } from "@/hooks/phone/use-signal";
import type { WritableSignal } from "@/utils/signal";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

/** A long section. It starts closed, so that every section's title fits in one window. */
export function Fold({ title, summary, children }: { title: string; summary: string; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.foldHead}>
        <Text style={styles.title}>
          {`${isOpen ? "▾" : "▸"} ${title}  `}
          <Text style={styles.summary}>{summary}</Text>
        </Text>
      </Pressable>
      <View style={[styles.controls, !isOpen && styles.folded]}>{children}</View>
    </View>
  );
}

export function Note({ children }: { children: ReactNode }) {
  return <Text style={styles.note}>{children}</Text>;
}

interface ActionProps {
  label: string;
  onPress: () => unknown;
  /** Given for a control that stays on or off. */
  active?: boolean;
}

export function Action({ label, onPress, active }: ActionProps) {
  return (
    <Pressable
      role="button"
      aria-pressed={active}
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.action, active && styles.activeAction, pressed && styles.pressed]}
    >
      <Text style={[styles.label, active && styles.activeLabel]}>{label}</Text>
    </Pressable>
  );
}

export function Toggle({ label, signal }: { label: string; signal: WritableSignal<boolean> }) {
  const isOn = useSignal(signal);
  return <Action label={label} active={isOn} onPress={() => signal.set(!isOn)} />;
}

export function Choice<Value>({ options, signal }: { options: Record<string, Value>; signal: WritableSignal<Value> }) {
  const chosen = useSignal(signal);
  return (
    <View style={styles.choice}>
      {Object.entries(options).map(([label, value]) => (
        <Action key={label} label={label} active={value === chosen} onPress={() => signal.set(value)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 10, borderRadius: 8, backgroundColor: "#363C49" },
  title: { color: "#FFFFFF", fontSize: 14, fontWeight: "700" },
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  foldHead: { margin: -10, padding: 10 },
  summary: { color: "#C5CBD8", fontSize: 13, fontWeight: "400" },
  folded: { display: "none" },
  choice: { flexDirection: "row", borderRadius: 6, backgroundColor: "#4D5566" },
  note: { width: "100%", color: "#C5CBD8", fontSize: 13, lineHeight: 18 },
  action: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 8, borderRadius: 6, backgroundColor: "#4D5566" },
  activeAction: { backgroundColor: "#A9C3F5" },
  pressed: { opacity: 0.6 },
  label: { color: "#FFFFFF", fontSize: 13 },
  activeLabel: { color: "#10203D" },
});
