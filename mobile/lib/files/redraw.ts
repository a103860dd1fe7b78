import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { DraftPhoto, Redrawing } from './redraw.types';

/** A new JPEG whose pixels stand as the photo is shown, whatever its format and orientation tag. */
export async function redraw(uri: string, { turn, cut, quality }: Redrawing): Promise<DraftPhoto> {
  const editor = ImageManipulator.manipulate(uri);
  // A decoded photo takes 50 MB or more, which would otherwise stay until the next garbage collection.
  try {
    if (turn) editor.rotate(90);
    if (cut) editor.crop(cut.part).resize(cut.to);
    const image = await editor.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
  } finally {
    editor.release();
  }
}
