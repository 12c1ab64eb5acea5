import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, type ButtonProps } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

export const ONBOARDING_PAGES = ["welcome", "nickname", "health", "motion", "notifications"] as const;

interface Props {
  page: (typeof ONBOARDING_PAGES)[number];
  action: ButtonProps;
  children: ReactNode;
}

export function OnboardingPage({ page, action, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const step = ONBOARDING_PAGES.indexOf(page) + 1;
  return (
    <View style={[styles.page, { paddingTop: top, backgroundColor: colors.ground }]}>
      <View
        accessible
        role="img"
        aria-label={t("onboarding.progress", { step, total: ONBOARDING_PAGES.length })}
        style={styles.marks}
      >
        {ONBOARDING_PAGES.map((name, index) => (
          <View key={name} style={[styles.mark, { backgroundColor: index < step ? colors.primary : colors.line }]} />
        ))}
      </View>
      <Screen footer={<Button {...action} />}>{children}</Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  marks: { flexDirection: "row", gap: 6, padding: GUTTER },
  mark: { flex: 1, height: 5, borderRadius: 3 },
});
