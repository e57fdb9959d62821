import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, Secrets } from '../device';

// Still readable if the phone locks while a sync is finishing, and never copied to another phone.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  get: (name) => SecureStore.getItemAsync(name, KEYCHAIN),
  set: (name, value) => SecureStore.setItemAsync(name, value, KEYCHAIN),
  remove: (name) => SecureStore.deleteItemAsync(name, KEYCHAIN),
};

export function openStorage(id: string, encryptionKey?: string): KeyValueStorage {
  return createMMKV({
    id,
    encryptionKey,
    encryptionType: 'AES-256',
    // By default one damaged write would discard the whole store, unsent work included.
    recoveryStrategy: 'recover-on-error',
  });
}

/**
 * Deletes from MMKV's documented folder. `deleteMMKV` needs the exact id, and would free an open
 * store that the library still calls whenever the app returns to the foreground.
 */
export function eraseStorages(idPrefix: string): void {
  for (const file of new Directory(Paths.document, 'mmkv').list()) {
    if (file.name.startsWith(idPrefix)) file.delete();
  }
}
