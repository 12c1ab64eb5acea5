import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { syncContent } from "@/domain/content/sync-content";
import { followNotices } from "@/domain/notices/delivery";
import { usePermission } from "@/hooks/phone/use-permission";
import { useSignal } from "@/hooks/phone/use-signal";
import { useWalker } from "@/hooks/profile/use-profile";
import { useSession } from "@/hooks/session/use-session";
import { logFailure } from "@/utils/errors";

/** Registers for notices and opens the ones that are tapped. Mounted once. */
export function useNoticeDelivery(): void {
  const session = useSession();
  const navigation = useNavigation();
  const { onboarded } = useWalker();
  const isForeground = useSignal(session.foreground);
  const permission = usePermission("notifications").state;

  useEffect(() => {
    if (!onboarded || !isForeground || !permission) return;
    return followNotices(session, { allowed: permission === "granted" });
  }, [session, onboarded, isForeground, permission]);

  useEffect(() => {
    // A tap during onboarding waits in the service until there is a screen for it.
    if (!onboarded) return;
    return session.push.onTap(({ noticeId }) => {
      Keyboard.dismiss();
      navigation.navigate("NoticeDetail", { noticeId });
      // The city may have corrected or withdrawn it since it was announced.
      syncContent(session).catch(logFailure);
    });
  }, [session, onboarded, navigation]);
}
