import { checkForNotices } from "@/domain/notices/check-for-notices";
import { useSignal } from "@/hooks/phone/use-signal";
import { logFailure } from "@/utils/errors";
import { phone } from "../../stand-ins/phone";
import { publishNotice, pushNotice, withdrawNotices } from "../../stand-ins/push/scripted-notices";
import { services } from "../../stand-ins/services";
import { appIsRunning } from "../app-switch";
import { Action, Fold, Note } from "../kit";

async function pushToClosedApp() {
  appIsRunning.set(false);
  await pushNotice();
}

async function findInBackground() {
  phone.foreground.set(false);
  await publishNotice();
  await checkForNotices(services).catch(logFailure);
}

export function NoticeControls() {
  const isAllowed = useSignal(phone.permissions.notifications) === "granted";
  const isRunning = useSignal(appIsRunning);
  return (
    <Fold title="Notices" summary="Send one from the city">
      <Action label="Send a notice" onPress={pushNotice} />
      <Action label="Close the app and send one" onPress={pushToClosedApp} />
      <Action label="Let the background check find one" onPress={findInBackground} />
      <Action label="Withdraw the sent notices" onPress={withdrawNotices} />
      {!isAllowed && <Note>Notifications are not allowed, so no banner will appear.</Note>}
      {!isRunning && <Note>The app is closed. Tap a banner, or restart the app.</Note>}
    </Fold>
  );
}
