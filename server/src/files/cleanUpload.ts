import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE,
  PDF_MIME,
  TOO_LARGE_HINT,
} from '@crew-travel/contract/common/uploadLimits';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { Refusal } from '../platform/refusal';

const IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp'];
/** A small file can still unpack to gigabytes. This is more than a 48-megapixel photo. */
const MAX_PIXELS = 52_000_000;

export interface CleanFile {
  bytes: Buffer;
  mime: string;
}

export function tooLarge(): Refusal {
  return new Refusal(413, 'tooLarge', TOO_LARGE_HINT, { fields: { file: TOO_LARGE_HINT } });
}

export function damagedFile(): FieldError {
  return new FieldError('file', 'This file is damaged or cut off. Send it again.', 'damagedFile');
}

/** Upright and within the size limits. Encoding it again leaves out the place and all other metadata. */
async function cleanImage({ bytes, mime }: CleanFile): Promise<CleanFile> {
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: MAX_PIXELS }).resize({
    width: MAX_IMAGE_EDGE,
    height: MAX_IMAGE_EDGE,
    fit: 'inside',
    withoutEnlargement: true,
  });
  // A screenshot of a boarding pass keeps its barcode sharp.
  const lossless = mime === 'image/png' ? await image.clone().png().toBuffer() : undefined;
  if (lossless && lossless.length <= MAX_IMAGE_BYTES) return { bytes: lossless, mime };
  const photo = await image.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer();
  return { bytes: photo, mime: 'image/jpeg' };
}

/** Judges an upload by its content, whatever its name and declared type say. */
export async function cleanUpload(bytes: Buffer): Promise<CleanFile> {
  const { fileTypeFromBuffer } = await import('file-type');
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (mime === PDF_MIME) {
    if (!bytes.includes('%%EOF')) throw damagedFile();
    return { bytes, mime };
  }
  if (!IMAGE_MIMES.includes(mime)) {
    const message = 'Send a JPEG, PNG or WebP image, or a PDF.';
    throw new Refusal(415, 'unsupportedType', message, { fields: { file: message } });
  }
  if (bytes.length > MAX_IMAGE_BYTES) throw tooLarge();
  return cleanImage({ bytes, mime }).catch((error: Error) => {
    throw error.message.includes('pixel limit') ? tooLarge() : damagedFile();
  });
}
