import { act, render, screen, userEvent } from "@testing-library/react-native";
import type { ReactElement } from "react";
import type { RefreshControlProps } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { App } from "@/app";
import { onboard, letWorkFinish, type TestPhone } from "./test-phone";

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** A tab is a button on iOS. */
export const TAB = /^(tab|button)$/;

/** Does something to the phone, such as walking, and lets the app take it in. */
export function happen(event: () => unknown = () => undefined): Promise<void> {
  return act(async () => {
    await event();
    await letWorkFinish();
  });
}

/** Starts the whole app on the phone as it is. */
export async function launchApp(phone: TestPhone): Promise<void> {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <App services={phone} />
    </SafeAreaInsetsContext>,
  );
}

/** Starts the whole app for a walker who has been through onboarding, and waits for Home. */
export async function openApp(phone: TestPhone): Promise<void> {
  await onboard(phone);
  await launchApp(phone);
  await screen.findByRole(TAB, { selected: true, includeHiddenElements: true });
  await happen();
}

export async function restartApp(phone: TestPhone): Promise<void> {
  await screen.unmount();
  await launchApp(phone);
}

/** Waits for a control to appear, and presses it. */
export async function press(name: string | RegExp, role: string | RegExp = "button"): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pullToRefresh(): Promise<void> {
  const scroller = screen.root?.queryAll(({ props }) => Boolean(props.refreshControl)).at(-1);
  const control = scroller?.props.refreshControl as ReactElement<RefreshControlProps>;
  await happen(() => control.props.onRefresh?.());
}
