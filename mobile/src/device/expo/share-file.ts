import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { NamedFile } from '../device';

export async function shareFile(file: NamedFile): Promise<void> {
  await shareAsync(writeSharedFile(file).uri, { mimeType: file.type, dialogTitle: file.name });
}

export function writeSharedFile({ name, bytes }: NamedFile): File {
  const file = new File(emptySharedFolder(), name);
  file.create();
  file.write(bytes);
  return file;
}

export async function shareDownload(url: string): Promise<void> {
  const file = await File.downloadFileAsync(url, emptySharedFolder());
  await shareAsync(file.uri);
}

// The receiving app may read a file after the sheet closes, so it stays until the next share.
export function emptySharedFolder(): Directory {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}
