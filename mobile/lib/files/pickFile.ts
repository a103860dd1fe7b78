import { FieldError } from '@crew-travel/contract/common/fieldError';
import { MAX_PDF_BYTES, PDF_MIME, TOO_LARGE_HINT } from '@crew-travel/contract/common/uploadLimits';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import type { UploadFile } from '../api/multipart';
import { forgetLocalFile, readLocalFile } from './localFile';

export class CameraDenied extends Error {}

const PHOTOS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };
const firstUri = (result: ImagePicker.ImagePickerResult): string | undefined => result.assets?.[0]?.uri;

export async function photoFromCamera(): Promise<string | undefined> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new CameraDenied();
  return firstUri(await ImagePicker.launchCameraAsync(PHOTOS));
}

/** The system's picker needs no permission. */
export async function photoFromLibrary(): Promise<string | undefined> {
  return firstUri(await ImagePicker.launchImageLibraryAsync(PHOTOS));
}

/** Android may end the app while the camera is open, and hands the photo over afterwards. */
export async function photoTakenWhileAway(): Promise<string | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? firstUri(result) : undefined;
}

export async function pdfFromFiles(): Promise<UploadFile | undefined> {
  const [picked] = (await getDocumentAsync({ type: PDF_MIME, base64: false })).assets ?? [];
  if (!picked) return undefined;
  try {
    if ((picked.size ?? 0) > MAX_PDF_BYTES) throw new FieldError('file', TOO_LARGE_HINT);
    const bytes = await readLocalFile(picked.uri);
    if (String.fromCharCode(...bytes.subarray(0, 4)) !== '%PDF')
      throw new FieldError('file', 'This file is not a PDF. For an image, choose the library.');
    return { bytes, name: picked.name, mime: PDF_MIME };
  } finally {
    forgetLocalFile(picked.uri);
  }
}
