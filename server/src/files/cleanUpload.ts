import { MAX_IMAGE_BYTES, PDF_MIME, TOO_LARGE_HINT } from '@crew-travel/contract/common/uploadLimits';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { Refusal } from '../platform/refusal';
import { PHOTO_LANE, workerTask } from '../platform/workers/pool';
import type { CleanFile, default as shrinkPhotoTask } from './shrinkPhoto.task';

const IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp'];

const shrinkPhoto = workerTask<typeof shrinkPhotoTask>('files/shrinkPhoto', PHOTO_LANE);

export function tooLarge(): Refusal {
  return new Refusal(413, 'tooLarge', TOO_LARGE_HINT, { fields: { file: TOO_LARGE_HINT } });
}

export function damagedFile(): FieldError {
  return new FieldError('file', 'This file is damaged or cut off. Send it again.', 'damagedFile');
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
  // sharp asks for this, so that its libraries stay loaded when a thread ends.
  await import('sharp');
  return shrinkPhoto({ bytes, mime }).catch((error: Error) => {
    if (error instanceof Refusal) throw error;
    throw /pixel limit|timeout/.test(error.message) ? tooLarge() : damagedFile();
  });
}
