import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { DraftPhoto, Redrawing } from './redraw.types';

const HEIC_MARK = /^ftyp(hei|hev|mif1|msf1)/;
const HEIC_HINT =
  'This is a HEIC photo, which this browser cannot open. Save it as a JPEG, or send a screenshot of it.';

async function decoded(file: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file);
  } catch (error) {
    throw HEIC_MARK.test(await file.slice(4, 12).text()) ? new FieldError('file', HEIC_HINT) : error;
  }
}

/** The browser decodes and scales off the main thread. The image editor's web version does both in script. */
export async function redraw(uri: string, { turn, cut, quality }: Redrawing): Promise<DraftPhoto> {
  const file = await (await fetch(uri)).blob();
  const photo = await decoded(file);
  if (!turn && !cut) {
    // A browser shows it upright already.
    const { width, height } = photo;
    photo.close();
    return { uri: URL.createObjectURL(file), width, height };
  }
  const part = cut?.part ?? { originX: 0, originY: 0, width: photo.width, height: photo.height };
  const drawn = cut?.to ?? part;
  const [width, height] = turn ? [drawn.height, drawn.width] : [drawn.width, drawn.height];
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The photo is too large for this browser');
  // JPEG has no transparency, and a clear screenshot would turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  if (turn) pen.setTransform(0, 1, -1, 0, width, 0);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, part.originX, part.originY, part.width, part.height, 0, 0, drawn.width, drawn.height);
  photo.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
