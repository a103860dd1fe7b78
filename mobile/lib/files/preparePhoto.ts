import { FieldError } from '@crew-travel/contract/fieldError';
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE, TOO_LARGE_HINT } from '@crew-travel/contract/uploadLimits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { UploadFile } from '../api/multipart';
import { frameInPixels, scaledToFit, type CropFrame, type Size } from './cropFrame';
import { forgetLocalFile, readLocalFile } from './localFile';

const QUALITIES = [0.85, 0.6, 0.35];
const LARGEST = { width: MAX_IMAGE_EDGE, height: MAX_IMAGE_EDGE };

export interface DraftPhoto extends Size {
  uri: string;
}

/** A JPEG whose pixels stand as it is shown, whatever the camera's format and orientation tag. It uses up `uri`. */
export async function uprightPhoto(uri: string, turnDegrees = 0): Promise<DraftPhoto> {
  const editor = ImageManipulator.manipulate(uri);
  const image = await (turnDegrees ? editor.rotate(turnDegrees) : editor).renderAsync();
  const upright = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
  forgetLocalFile(uri);
  return upright;
}

/** Cropped and brought within the limits. Encoding it again leaves out where it was taken. */
export async function finishedPhoto(photo: DraftPhoto, frame: CropFrame): Promise<UploadFile> {
  const kept = frameInPixels(frame, photo);
  const image = await ImageManipulator.manipulate(photo.uri)
    .crop(kept)
    .resize(scaledToFit(kept, LARGEST, 1))
    .renderAsync();
  for (const compress of QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const bytes = await readLocalFile(uri).finally(() => forgetLocalFile(uri));
    if (bytes.length <= MAX_IMAGE_BYTES) return { bytes, name: 'photo.jpg', mime: 'image/jpeg' };
  }
  throw new FieldError('file', TOO_LARGE_HINT);
}
