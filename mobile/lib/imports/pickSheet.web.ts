import { MAX_SHEET_BYTES, SHEET_TOO_LARGE } from '@crew-travel/contract/imports/sheetLimits';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '@/lib/api/errors';
import type { UploadFile } from '@/lib/api/multipart';

export async function pickSheet(): Promise<UploadFile | null> {
  const { assets } = await getDocumentAsync({ type: ['.xlsx', '.csv', '.tsv', '.txt'], base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  if (file.size > MAX_SHEET_BYTES) throw new ApiError(413, 'tooLarge', SHEET_TOO_LARGE);
  return { bytes: new Uint8Array(await file.arrayBuffer()), name: file.name, mime: file.type };
}
