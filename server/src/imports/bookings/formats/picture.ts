import sharp, { type Sharp } from 'sharp';
import { decodePicture, MAX_PIXELS } from '../passes/pictures';
import { passesOn, surveyPage, type PageSurvey } from '../passes/readPasses';
import { Unreadable } from '../reading/reading';
import type { Contents, Source } from './contents';

const EDGE = 2400;
const SMALLEST_BARCODE = 40;
const turned =
  (degrees: number) =>
  (image: Sharp): Sharp =>
    image.rotate(degrees, { background: 'white' });

export async function readPicture({ bytes, origin, context }: Source): Promise<Contents> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PIXELS)
    throw new Unreadable('tooLarge', 'A picture can have at most 50 megapixels.');
  if (Math.min(width, height) < SMALLEST_BARCODE) return {};

  const closeUp = (image: Sharp): Sharp => {
    const edge = Math.min(2 * Math.max(width, height), 4000);
    return image.resize({ width: edge, height: edge, fit: 'inside', withoutEnlargement: false });
  };
  // PDF417 reads only when it is nearly level, which a photo seldom is.
  const attempts = [undefined, closeUp, ...[4, -4, 8, -8, 13, -13].map(turned)];
  let best: PageSurvey | undefined;
  for (const adjust of attempts) {
    const found = await surveyPage({ pixels: await decodePicture(bytes, EDGE, adjust), words: [] }, context);
    if (found.candidates.length > (best?.candidates.length ?? 0)) best = found;
    if (best?.strangers.length === 0) break;
  }
  if (!best) return {};
  const message = 'Another barcode in this picture cannot be read. Take one sharp picture of each pass.';
  return {
    passes: await passesOn(best, origin, context),
    problems: best.strangers.length > 0 ? [{ origin, kind: 'unreadPass', message }] : [],
  };
}
