import { z } from 'zod';

import type { Folder, KeyValueStorage } from '@/device/device';

export function openBrowserStorage(id: string): KeyValueStorage {
  const prefix = `${id}:`;
  return {
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
  };
}

export function eraseBrowserStorages(idPrefix: string): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(idPrefix)) localStorage.removeItem(key);
  }
}

export function openBrowserFolder(id: string): Folder {
  const files = openBrowserStorage(id);
  return {
    list: files.getAllKeys,
    read: (name) => {
      const base64 = files.getString(name);
      return Promise.resolve(base64 === undefined ? null : z.util.base64ToUint8Array(base64));
    },
    write: (name, bytes) => files.set(name, z.util.uint8ArrayToBase64(bytes)),
    remove: files.remove,
  };
}
