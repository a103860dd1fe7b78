import sharp, { type Sharp } from 'sharp';

/** Four bytes to a pixel: red, green, blue and alpha. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word extends Box {
  text: string;
}

/** A small file can still unpack to gigabytes. This is more than a 48-megapixel photo. */
export const MAX_PIXELS = 52_000_000;
const MAX_SECONDS = 12;

export function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function around(boxes: Box[]): Box {
  return boxes.reduce((all, box) => ({
    left: Math.min(all.left, box.left),
    top: Math.min(all.top, box.top),
    right: Math.max(all.right, box.right),
    bottom: Math.max(all.bottom, box.bottom),
  }));
}

/** Upright, on white, and at most `edge` pixels each way. */
export async function decodePicture(
  bytes: Uint8Array,
  edge: number,
  adjust = (image: Sharp): Sharp => image,
): Promise<Pixels> {
  const upright = sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: MAX_PIXELS })
    .timeout({ seconds: MAX_SECONDS })
    .resize({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  const { data, info } = await adjust(upright)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** A new file of only these pixels: nothing else of the page, and no metadata, comes with it. */
export function cutOut({ data, width, height }: Pixels, { left, top, right, bottom }: Box): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .extract({ left, top, width: right - left, height: bottom - top })
    .removeAlpha();
}

/** Row by row as the eye reads a page, with two spaces between columns. */
export function textOf(words: Word[]): string {
  const rows: Word[][] = [];
  for (const word of [...words].sort((a, b) => a.top + a.bottom - b.top - b.bottom)) {
    const [row, middle] = [rows.at(-1), (word.top + word.bottom) / 2];
    if (row?.[0] && middle < row[0].bottom && word.top < (row[0].top + row[0].bottom) / 2) row.push(word);
    else rows.push([word]);
  }
  const spaced = (word: Word, index: number, row: Word[]): string => {
    const previous = row[index - 1];
    return (
      (!previous ? '' : word.left - previous.right > 0.8 * (word.bottom - word.top) ? '  ' : ' ') + word.text
    );
  };
  return rows
    .map((row) =>
      row
        .sort((a, b) => a.left - b.left)
        .map(spaced)
        .join(''),
    )
    .join('\n');
}
