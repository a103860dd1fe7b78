// expo-crypto over Node's real AES-GCM. Like Android's module, it refuses base64 in place of bytes.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export class AESEncryptionKey {
  constructor(readonly secret: Buffer) {}
  static generate = async () => new AESEncryptionKey(randomBytes(32));
  static import = async (text: string, encoding: BufferEncoding) =>
    new AESEncryptionKey(Buffer.from(text, encoding));
  encoded = async (encoding: BufferEncoding) => this.secret.toString(encoding);
}

export class AESSealedData {
  constructor(readonly bytes: Buffer) {}
  static fromCombined(bytes: Uint8Array | string) {
    if (typeof bytes === 'string') throw new TypeError('Android takes bytes only');
    return new AESSealedData(Buffer.from(bytes));
  }
  combined = async (encoding?: 'base64') =>
    encoding ? this.bytes.toString(encoding) : new Uint8Array(this.bytes);
}

export async function aesEncryptAsync(plain: Uint8Array, { secret }: AESEncryptionKey) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', secret, iv);
  return new AESSealedData(Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes }: AESSealedData, { secret }: AESEncryptionKey) {
  const decipher = createDecipheriv('aes-256-gcm', secret, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return new Uint8Array(
    Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]),
  );
}
