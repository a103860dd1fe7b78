import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { inBatches } from './database';
import { mapYielding } from './yieldToRequests';

/** About a tenth larger than the default gives on this JSON, in a third of its time. */
export const GZIP_OPTIONS = { level: 1, memLevel: 6 };

/** Covers all of an answer, whom it is for and the server's epoch. */
function etagOf(body: Buffer | string, personId: string, epoch: string): string {
  const digest = hash('sha256', `${epoch} ${personId} ${hash('sha256', body)}`, 'base64url');
  return `"${digest.slice(0, 27)}"`;
}

/** Answers 304 to a caller who holds this ETag. */
function sendUnlessHeld(reply: FastifyReply, etag: string, body: () => Buffer | string): FastifyReply {
  reply.header('etag', etag);
  // A proxy that compresses marks the tag as weak, so it is looked for rather than compared.
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(body());
}

export function sendTagged(reply: FastifyReply, json: string, personId: string, epoch: string): FastifyReply {
  return sendUnlessHeld(reply, etagOf(json, personId, epoch), () => json);
}

/** Ready to send any number of times. It is kept as the app takes it, which is also a sixth of the size. */
export interface FinishedAnswer {
  etag: string;
  gzipped: Buffer;
}

/** A list, which may be the office's whole plan, is written some rows at a time. */
async function jsonOf(body: unknown): Promise<string> {
  if (!Array.isArray(body)) return JSON.stringify(body);
  return `[${await mapYielding(inBatches(body), (rows) => JSON.stringify(rows).slice(1, -1))}]`;
}

const gzipInThread = promisify(gzip);

export async function finishAnswer(body: unknown, personId: string, epoch: string): Promise<FinishedAnswer> {
  const json = await jsonOf(body);
  // zlib answers with a slice of its chunk, so a roomier one would stay in memory with it.
  const gzipped = await gzipInThread(json, { ...GZIP_OPTIONS, chunkSize: Math.ceil(json.length / 6) + 1024 });
  return { etag: etagOf(gzipped, personId, epoch), gzipped };
}

export function sendFinished(reply: FastifyReply, { etag, gzipped }: FinishedAnswer): FastifyReply {
  return sendUnlessHeld(reply.header('vary', 'accept-encoding'), etag, () => {
    if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) return gunzipSync(gzipped);
    reply.header('content-encoding', 'gzip');
    return gzipped;
  });
}
