import sharp from 'sharp';
import { expect, test } from 'vitest';

import { cleanPhoto } from '../src/receipts/clean-photo.ts';

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

const sideways = () => picture(40, 30).withMetadata({ orientation: 6 }).jpeg();

async function cleaned(image) {
  return sharp(await cleanPhoto(await image.toBuffer())).metadata();
}

test.for(['jpeg', 'png', 'webp'])('a %s becomes a JPEG of the same size', async (format) => {
  expect(await cleaned(picture(30, 40).toFormat(format))).toMatchObject({
    format: 'jpeg',
    width: 30,
    height: 40,
  });
});

test('turns a photo upright', async () => {
  expect((await cleaned(sideways())).width).toBe(30);
});

test('drops a photo’s metadata', async () => {
  expect((await cleaned(sideways())).exif).toBeUndefined();
});

test.for([
  [
    'a drawing',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['half a photo', async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2_000)],
  ['too many pixels', () => picture(5_001, 5_000).jpeg().toBuffer()],
])('refuses %s', async ([, file]) => {
  await expect(cleanPhoto(await file())).rejects.toThrow('must be a JPEG, PNG or WebP');
});
