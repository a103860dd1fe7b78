import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE } from '@crew-travel/contract/common/uploadLimits';
import sharp from 'sharp';

/** A small file can still unpack to gigabytes. This is more than a 48-megapixel photo. */
const MAX_PIXELS = 52_000_000;
/** For each of two encodings. Native code cannot be stopped from outside, so it ends itself within its lane's time. */
const MAX_SECONDS = 12;

// A progressive JPEG is decoded whole, at up to 8 bytes a pixel, and the cache would keep each one.
sharp.cache(false);

export interface CleanFile {
  bytes: Buffer;
  mime: string;
}

/** Upright and within the size limits. Encoding it again leaves out the place and all other metadata. */
export default async function shrinkPhoto({ bytes, mime }: CleanFile): Promise<CleanFile> {
  const image = sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: MAX_PIXELS })
    .resize({ width: MAX_IMAGE_EDGE, height: MAX_IMAGE_EDGE, fit: 'inside', withoutEnlargement: true })
    .timeout({ seconds: MAX_SECONDS });
  // A screenshot of a boarding pass keeps its barcode sharp.
  const lossless = mime === 'image/png' ? await image.clone().png().toBuffer() : undefined;
  if (lossless && lossless.length <= MAX_IMAGE_BYTES) return { bytes: lossless, mime };
  const photo = await image.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer();
  return { bytes: photo, mime: 'image/jpeg' };
}
