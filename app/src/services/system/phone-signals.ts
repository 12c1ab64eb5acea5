import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createSignal, type Signal } from "@/utils/signal";

export function watchPhoneOnline(): Signal<boolean> {
  const online = createSignal(true);
  // By default NetInfo polls one of Google's servers. The app talks to the city's alone.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));
  return online;
}

/** iOS calls the app "inactive" under a permission prompt; it is still on screen then. */
export function watchPhoneForeground(): Signal<boolean> {
  const foreground = createSignal(AppState.currentState !== "background");
  AppState.addEventListener("change", (state) => foreground.set(state !== "background"));
  return foreground;
}
