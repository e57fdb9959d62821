import { Directory, File, Paths } from 'expo-file-system';

import type { Folder } from '../device';

export function openFolder(id: string): Folder {
  const folder = new Directory(Paths.document, id);
  folder.create({ idempotent: true });
  return {
    list: () => folder.list().map((file) => file.name),
    read: async (name) => {
      const file = new File(folder, name);
      return file.exists ? await file.bytes() : null;
    },
    write: (name, bytes) => {
      const file = new File(folder, name);
      file.create({ overwrite: true });
      file.write(bytes);
    },
    remove: (name) => {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}

export function eraseFolder(id: string): void {
  const folder = new Directory(Paths.document, id);
  if (folder.exists) folder.delete();
}
