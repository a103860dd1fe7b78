import { MAX_SHEET_BYTES, SHEET_TOO_LARGE } from '@crew-travel/contract/imports/sheetLimits';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ApiError } from '@/lib/api/errors';
import type { UploadFile } from '@/lib/api/multipart';

/** Null when nothing was chosen. Any type is offered, because phones disagree about what a CSV file is. */
export async function pickSheet(): Promise<UploadFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    if (copy.size > MAX_SHEET_BYTES) throw new ApiError(413, 'tooLarge', SHEET_TOO_LARGE);
    return { bytes: await copy.bytes(), name: asset.name, mime: asset.mimeType ?? '' };
  } finally {
    copy.delete();
  }
}
