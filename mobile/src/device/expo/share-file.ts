import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { NamedFile } from '../device';

export async function shareFile({ name, type, bytes }: NamedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
