import { MAX_BOOKING_BYTES, MAX_DROP_BYTES } from '@crew-travel/contract/imports/bookingLimits';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DroppedFile } from './droppedFile';

/** The picker's copies can hold passport numbers, so they are read and deleted at once. */
export async function pickBookings(): Promise<DroppedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  const copies = (assets ?? []).map(({ name, uri }) => ({ name, copy: new File(uri) }));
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
