import NetInfo from "@react-native-community/netinfo";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState } from "react-native";
import { openPhoneSqlite } from "../database/phone-sqlite";
import { phoneHaptics } from "../haptics/phone-haptics";
import { phoneSecureStore } from "../secure-store/phone-secure-store";
import { watchPhoneForeground, watchPhoneOnline } from "../system/phone-signals";
import { phoneSystem } from "../system/phone-system";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK: "after first unlock", setItemAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

test("the id is stored so that a background task can read it on a locked phone", async () => {
  await phoneSecureStore.set("key", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", { keychainAccessible: "after first unlock" });
});

test("a write to SQLite reports how many rows it changed", async () => {
  openDatabaseAsync.mockResolvedValue({ runAsync: async () => ({ changes: 3, lastInsertRowId: 9 }) });
  const connection = await openPhoneSqlite();
  expect(await connection.run("DELETE FROM content", [])).toBe(3);
});

test("a knock is the phone's heaviest impact", () => {
  Haptics.impactAsync.mockResolvedValue();
  phoneHaptics.knock();
  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Heavy);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("a connection state of %s counts as online: %s", (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected }));
  expect(watchPhoneOnline().get()).toBe(expected);
});

test("the connection check calls no outside server", () => {
  watchPhoneOnline();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ["inactive", true],
  ["background", false],
])("an app state of %s counts as foreground: %s", (state, expected) => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => listener(state));
  expect(watchPhoneForeground().get()).toBe(expected);
});

test("the link that launched the app is reported once", () => {
  Linking.getLinkingURL.mockReturnValue("machiayumi://privacy");
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  const listener = jest.fn();

  phoneSystem.onLink(listener);
  phoneSystem.onLink(listener);

  expect(listener.mock.calls).toEqual([["machiayumi://privacy"]]);
});
