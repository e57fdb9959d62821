import { Image } from 'expo-image';

import { emptySharedFolder } from './share-file';

export async function clearCaches(): Promise<void> {
  emptySharedFolder();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
