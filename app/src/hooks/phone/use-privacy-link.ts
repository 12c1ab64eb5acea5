import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSession } from "@/hooks/session/use-session";

/** Health Connect's "read the privacy policy" arrives as this link. */
const PRIVACY_LINK = "machiayumi://privacy";

export function usePrivacyLink(): void {
  const { system } = useSession();
  const navigation = useNavigation();
  useEffect(
    () =>
      system.onLink((url) => {
        if (url === PRIVACY_LINK) navigation.navigate("Privacy");
      }),
    [system, navigation],
  );
}
