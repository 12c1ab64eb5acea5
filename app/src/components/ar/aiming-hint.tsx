import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "@/components/display/text";
import { pointTo, type Side } from "@/domain/ar/placement";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import type { Sight } from "./floating-artwork";

type Hint = Side | "found" | "preparing";

/** Says in words, and aloud to a screen reader, what the arrow shows. It renders only when the words change. */
export function AimingHint({ pose, anchor, frame, hasCompass }: Sight & { hasCompass: boolean }) {
  const { t } = useTranslation();
  const [hint, setHint] = useState<Hint>("preparing");

  useAnimatedReaction(
    (): Hint => {
      const current = pose.get();
      return current ? (pointTo(current, anchor, frame)?.side ?? "found") : "preparing";
    },
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setHint, next);
    },
  );

  const text = t(`ar.view.${hasCompass ? hint : "noCompass"}`);
  useAnnouncement(text);

  return <HintText>{text}</HintText>;
}

export function HintText({ children }: { children: string }) {
  return (
    <Text variant="strong" color="onHero" centered maxFontSizeMultiplier={1.5}>
      {children}
    </Text>
  );
}
