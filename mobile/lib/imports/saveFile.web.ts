import type { UploadFile } from '@/lib/api/multipart';

const DOWNLOAD_STARTED_MS = 60_000;

export async function saveFile({ bytes, name, mime }: UploadFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTED_MS);
}
