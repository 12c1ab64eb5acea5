import { useEffect, useState } from "react";
import { formatCount } from "@/utils/format";
import { phone } from "../../stand-ins/phone";
import { Action, Section } from "../kit";

// The preview's clock runs by itself, so these steps take no time.
const walk = (steps: number) => phone.walk(steps, 1);

export function StepControls() {
  const [walking, setWalking] = useState(false);
  useEffect(() => {
    if (!walking) return;
    const timer = setInterval(() => walk(4), 2000);
    return () => clearInterval(timer);
  }, [walking]);

  return (
    <Section title="Steps">
      {[100, 1000, 10_000].map((steps) => (
        <Action key={steps} label={`Walk ${formatCount(steps)} steps`} onPress={() => walk(steps)} />
      ))}
      <Action label="Keep walking" active={walking} onPress={() => setWalking(!walking)} />
    </Section>
  );
}
