import { gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import type { Api } from './api';

const SMALLEST_BYTES = 1024;
/** Anything larger is compressed off the main thread. */
const LARGEST_AT_ONCE_BYTES = 128 * 1024;
/** Within a few percent of the default's size on this JSON, in half of its time. */
const zlibOptions = { level: 3 };

/** A route opts out with `config: { compress: false }`. */
export async function compressAnswers(api: Api): Promise<void> {
  // The plugin's streams cost several times what compressing a phone's answer does, so those skip them.
  api.addHook('onSend', ({ headers, routeOptions }, reply, payload, done) => {
    const isWhole = typeof payload === 'string' || Buffer.isBuffer(payload);
    const isQuick =
      isWhole &&
      /(^|, *)gzip *(,|$)/.test(headers['accept-encoding'] ?? '') &&
      routeOptions.config.compress !== false &&
      payload.length >= SMALLEST_BYTES &&
      payload.length <= LARGEST_AT_ONCE_BYTES &&
      String(reply.getHeader('content-type')).startsWith('application/json');
    if (!isQuick) return done(null, payload);
    reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    done(null, gzipSync(payload, zlibOptions));
  });
  await api.register(compress, {
    encodings: ['gzip'],
    zlibOptions,
    threshold: SMALLEST_BYTES,
    globalDecompression: false,
  });
}
