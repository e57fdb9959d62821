import { LIMITS } from '@feenote/domain/limits';
import sharp from 'sharp';

import { brokenRule } from '../http/refusal.ts';

// No upload reaches the library's other readers, such as the one for SVG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Draws an upload afresh as a JPEG, which leaves out all but the picture, such as its location. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  const limitInputPixels = LIMITS.receiptMegapixels * 1_000_000;
  try {
    return await sharp(upload, { limitInputPixels, failOn: 'error', autoOrient: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw brokenRule(
      'receipt',
      `A receipt must be a JPEG, PNG or WebP photo of at most ${LIMITS.receiptMegapixels} megapixels.`,
    );
  }
}
