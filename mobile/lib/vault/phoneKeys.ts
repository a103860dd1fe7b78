import AsyncStorage from '@react-native-async-storage/async-storage';
import { AESEncryptionKey } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const KEY = 'vaultKey';
const TOKEN = 'sessionToken';
const INSTALLED = 'installed';
// Readable in the background after the first unlock, and never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface PhoneKeys {
  key(): Promise<AESEncryptionKey>;
  getToken(): Promise<string | null>;
  setToken(token: string | null): Promise<void>;
  destroy(): Promise<void>;
}

async function clearSecureStore(): Promise<void> {
  await Promise.all([KEY, TOKEN].map((name) => SecureStore.deleteItemAsync(name, OPTIONS)));
}

async function loadKey(): Promise<AESEncryptionKey> {
  // The iOS keychain outlives an uninstall; AsyncStorage does not.
  if ((await AsyncStorage.getItem(INSTALLED)) === null) {
    await clearSecureStore();
    await AsyncStorage.setItem(INSTALLED, 'yes');
  }
  const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY, await key.encoded('hex'), OPTIONS);
  return key;
}

/** The two secrets in the phone's secure store. */
export function createPhoneKeys(): PhoneKeys {
  let loading: Promise<AESEncryptionKey> | undefined;

  // A read can fail while the phone is locked, so a failure is not remembered.
  const key = () =>
    (loading ??= loadKey().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));

  return {
    key,
    async getToken() {
      await key();
      return SecureStore.getItemAsync(TOKEN, OPTIONS);
    },
    async setToken(token) {
      await key();
      await (token
        ? SecureStore.setItemAsync(TOKEN, token, OPTIONS)
        : SecureStore.deleteItemAsync(TOKEN, OPTIONS));
    },
    async destroy() {
      await clearSecureStore();
      loading = undefined;
    },
  };
}
