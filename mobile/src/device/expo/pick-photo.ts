import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Bytes, PhotoSource, PickedPhoto } from '../device';

// A limit on area rather than on a side, so that a long till receipt stays readable.
const MOST_PIXELS = 3_000_000;
const JPEG_QUALITY = 0.7;

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return 'canceled';
  try {
    return await takeFromCache(await compress(asset.uri));
  } finally {
    // The picker's own copy in the cache, not the photo in the library.
    new File(asset.uri).delete();
  }
}

async function compress(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (original.width * original.height)));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return new File(saved.uri);
}

async function takeFromCache(file: File): Promise<Bytes> {
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
