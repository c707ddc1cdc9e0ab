/** The subset of AsyncStorage that the app uses. Any call may reject, as when storage is full. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** The keychain. A read rejects while the keychain is locked, which is not a sign-out. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
