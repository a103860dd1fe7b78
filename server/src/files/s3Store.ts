import { AwsClient } from 'aws4fetch';
import { Refusal } from '../platform/refusal';
import type { FileStore } from './fileStore';

const TIMEOUT_MS = 25_000;

interface Credentials {
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

function storeUnavailable(cause: unknown): Refusal {
  const message = 'The server cannot reach its file store just now. Try again in a moment.';
  return Object.assign(new Refusal(503, 'unavailable', message), { cause });
}

export function s3Store(bucketUrl: string, credentials: Credentials): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Gives the answer's body, or nothing when the key does not exist. */
  async function send(method: string, key: string, bytes?: Uint8Array): Promise<Buffer | undefined> {
    try {
      const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${key}`, {
        method,
        body: bytes && new Uint8Array(bytes),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.ok) return body;
      if (response.status === 404 && method !== 'PUT' && !body.includes('NoSuchBucket')) return undefined;
      throw new Error(`S3 answered ${method} with ${response.status}: ${body.toString('utf8', 0, 300)}`);
    } catch (error) {
      throw storeUnavailable(error);
    }
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}
