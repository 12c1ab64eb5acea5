export interface SecureStore {
  /** Null only when nothing is stored. A read that fails rejects. */
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
}
