import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from "expo-secure-store";
import type { SecureStore } from ".";

// Background tasks run while the phone is locked, when the default setting refuses to read.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const phoneSecureStore: SecureStore = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, value) => setItemAsync(key, value, OPTIONS),
};
