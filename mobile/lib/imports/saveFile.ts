import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { UploadFile } from '@/lib/api/multipart';

const folder = (): Directory => new Directory(Paths.cache, 'shared-sheets');

/**
 * Offers a file in the share sheet, which can also save it. The receiving app may read it after the sheet
 * has closed, so it stays until the next one is shared or the account leaves the phone.
 */
export async function saveFile({ bytes, name, mime }: UploadFile): Promise<void> {
  if (folder().exists) folder().delete();
  folder().create();
  const file = new File(folder(), name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}
