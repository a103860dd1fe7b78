import { FieldError } from '@crew-travel/contract/common/fieldError';
import { MAX_IMAGE_BYTES, TOO_LARGE_HINT } from '@crew-travel/contract/common/uploadLimits';
import type { UploadFile } from '../api/multipart';
import { frameInPixels, storedSize, type CropFrame } from './cropFrame';
import { forgetLocalFile, readLocalFile } from './localFile';
import { redraw } from './redraw';
import type { DraftPhoto } from './redraw.types';

const QUALITIES = [0.85, 0.6, 0.35];

/** The photo to crop, at its full size. It uses up `uri`. */
export function uprightPhoto(uri: string, { turn = false } = {}): Promise<DraftPhoto> {
  return redraw(uri, { turn, quality: 0.95 }).finally(() => forgetLocalFile(uri));
}

/** Cropped and brought within the limits. Encoding it again leaves out where it was taken. */
export async function finishedPhoto(photo: DraftPhoto, frame: CropFrame): Promise<UploadFile> {
  const part = frameInPixels(frame, photo);
  const cut = { part, to: storedSize(part) };
  for (const quality of QUALITIES) {
    const { uri } = await redraw(photo.uri, { cut, quality });
    const bytes = await readLocalFile(uri).finally(() => forgetLocalFile(uri));
    if (bytes.length <= MAX_IMAGE_BYTES) return { bytes, name: 'photo.jpg', mime: 'image/jpeg' };
  }
  throw new FieldError('file', TOO_LARGE_HINT);
}
