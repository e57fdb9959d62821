import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { NamedFile } from '../device';

export async function shareFile({ name, type, bytes }: NamedFile): Promise<void> {
  const file = new File(emptySharedFolder(), name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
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
