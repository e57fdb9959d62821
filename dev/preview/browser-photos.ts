import type { Bytes, PhotoSource, PickedPhoto } from '@/device/device';

import { isOn } from './switches';

// Smaller than on a phone, because waiting photos share the few megabytes of local storage.
const LONGEST_SIDE = 1_200;

/** The file chooser stands in for both the camera and the library. */
export async function pickBrowserPhoto(source: PhotoSource): Promise<PickedPhoto> {
  if (source === 'camera' && isOn('cameraRefused')) return 'denied';
  const file = await chooseFile();
  return file ? compress(file) : 'canceled';
}

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function compress(file: File): Promise<Bytes> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
