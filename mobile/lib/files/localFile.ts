import { File } from 'expo-file-system';

export function readLocalFile(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** The pickers and the image editor leave plain copies in the cache folder. */
export function forgetLocalFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It is gone already, or is the photo library's own.
  }
}
