import { MAX_BOOKING_BYTES, MAX_DROP_BYTES } from '@crew-travel/contract/imports/bookingLimits';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { DroppedFile } from './droppedFile';

/** The picker's copies can hold passport numbers, so they are read and deleted at once. */
async function readCopies(picked: { name: string; uri: string }[]): Promise<DroppedFile[]> {
  const copies = picked.map(({ name, uri }) => ({ name, copy: new File(uri) }));
  const files: DroppedFile[] = [];
  let room = MAX_DROP_BYTES;
  try {
    for (const { name, copy } of copies) {
      // What is past a limit is refused by its size, and never sent.
      const bytes = copy.size <= Math.min(room, MAX_BOOKING_BYTES) ? await copy.bytes() : new Uint8Array();
      room -= bytes.length;
      files.push({ name, size: copy.size, bytes: async () => bytes });
    }
    return files;
  } finally {
    for (const { copy } of copies) copy.delete();
  }
}

export async function pickBookings(): Promise<DroppedFile[]> {
  return readCopies((await getDocumentAsync({ multiple: true })).assets ?? []);
}

/** Screenshots are in the photo library, which a phone's file picker does not show. */
export const pickPassPhotos: typeof pickBookings | undefined = async () => {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return readCopies(
    (assets ?? []).map(({ fileName, uri }, index) => ({ name: fileName ?? `Photo ${index + 1}`, uri })),
  );
};
