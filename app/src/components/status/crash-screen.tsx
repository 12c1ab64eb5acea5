import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Screen } from "@/components/layout/screen";
import { StatusPanel } from "./status-panel";

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <SafeAreaView style={styles.middle}>
        <StatusPanel
          icon="alert-circle-outline"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.crash.restart"), onPress: onRestart }}
        />
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: "center" } });
