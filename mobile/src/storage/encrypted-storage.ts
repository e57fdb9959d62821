import { retry } from 'es-toolkit/function';

import type { Device, KeyValueStorage, Secrets } from '@/device/device';

interface StorageKey {
  id: string;
  key: string;
}

const keyNameOf = (userId: string): string => `storage-key.${userId}`;

/** Opens this person's own store, and only once its key is safely in secure storage. */
export async function openEncryptedStorage(
  device: Device,
  userId: string,
): Promise<KeyValueStorage> {
  const name = keyNameOf(userId);
  let storageKey = await readSecret<StorageKey>(device.secrets, name);
  if (!storageKey) {
    storageKey = newStorageKey(device, userId);
    await device.secrets.set(name, JSON.stringify(storageKey));
  }
  return device.openStorage(storageKey.id, storageKey.key);
}

/** Erases this person's store and its key, and any earlier store of theirs whose key was lost. */
export async function eraseEncryptedStorage(device: Device, userId: string): Promise<void> {
  device.eraseStorages(`${userId}.`);
  await device.secrets.remove(keyNameOf(userId));
}

/** The keychain can fail for a moment. A failure is never taken to mean that nothing is stored. */
export async function readSecret<Value>(secrets: Secrets, name: string): Promise<Value | null> {
  const json = await retry(() => secrets.get(name), { retries: 3, delay: 200 });
  return json === null ? null : (JSON.parse(json) as Value);
}

/** A new key gets a new file, because opening an old one with the wrong key would destroy it. */
function newStorageKey(device: Device, userId: string): StorageKey {
  // 24 bytes make 32 characters, the longest key that MMKV takes.
  const key = btoa(String.fromCharCode(...device.randomBytes(24)));
  return { id: `${userId}.${Date.now()}`, key };
}
