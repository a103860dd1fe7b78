export interface UploadFile {
  bytes: Uint8Array;
  name: string;
  mime: string;
  /** Text fields, sent ahead of the file. */
  fields?: Record<string, string>;
}

/**
 * One file as a multipart body. React Native's FormData takes only paths, which would put
 * a plain copy of a passport on disk; bytes work the same on phones, in browsers and in Node.
 */
export function multipartBody(file: UploadFile, boundary: string): { body: ArrayBuffer; type: string } {
  const encoder = new TextEncoder();
  const name = file.name.replace(/["\\\r\n]/g, '_');
  const fields = Object.entries(file.fields ?? {}).map(
    ([field, value]) =>
      `--${boundary}\r\nContent-Disposition: form-data; name="${field}"\r\n\r\n${value}\r\n`,
  );
  const head = encoder.encode(
    fields.join('') +
      `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n` +
      `Content-Type: ${file.mime || 'application/octet-stream'}\r\n\r\n`,
  );
  const foot = encoder.encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + file.bytes.length + foot.length);
  body.set(head);
  body.set(file.bytes, head.length);
  body.set(foot, head.length + file.bytes.length);
  return { body: body.buffer, type: `multipart/form-data; boundary=${boundary}` };
}
