import { getDocumentAsync } from 'expo-document-picker';
import { browserFile, type DroppedFile } from './droppedFile';

export async function pickBookings(): Promise<DroppedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file }) => (file ? browserFile(file) : []));
}

/** A browser's one picker offers photos too. */
export const pickPassPhotos: typeof pickBookings | undefined = undefined;
