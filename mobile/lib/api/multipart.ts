export interface UploadFile {
  bytes: Uint8Array;
  name: string;
  mime: string;
  /** Text fields, sent ahead of the file. */
  fields?: Record<string, string>;
}

export interface UploadForm extends Pick<UploadFile, 'fields'> {
  files: UploadFile[];
}

/**
 * Files as a multipart body. React Native's FormData takes only paths, which would put
 * a plain copy of a passport on disk; bytes work the same on phones, in browsers and in Node.
 */
export function multipartBody(
  form: UploadFile | UploadForm,
  boundary: string,
): { body: ArrayBuffer; type: string } {
  const encoder = new TextEncoder();
  const opening = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const parts = [
    ...Object.entries(form.fields ?? {}).map(([field, value]) => `${opening}"${field}"\r\n\r\n${value}\r\n`),
    ...('files' in form ? form.files : [form]).flatMap(({ name, mime, bytes }) => [
      `${opening}"file"; filename="${name.replace(/["\\\r\n]/g, '_')}"\r\n`,
      `Content-Type: ${mime || 'application/octet-stream'}\r\n\r\n`,
      bytes,
      '\r\n',
    ]),
    `--${boundary}--\r\n`,
  ].map((part) => (typeof part === 'string' ? encoder.encode(part) : part));
  const body = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let filled = 0;
  for (const part of parts) {
    body.set(part, filled);
    filled += part.length;
  }
  return { body: body.buffer, type: `multipart/form-data; boundary=${boundary}` };
}
