import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Covers all of an answer, whom it is for and the server's epoch. */
export function etagOf(json: Buffer | string, personId: string, epoch: string): string {
  const digest = createHash('sha256').update(`${epoch} ${personId} `).update(json).digest('base64url');
  return `"${digest.slice(0, 27)}"`;
}

/** Answers 304 to a caller who holds this ETag, and makes the JSON only for one who does not. */
export function sendUnlessHeld(reply: FastifyReply, etag: string, json: () => Buffer | string): FastifyReply {
  reply.header('etag', etag);
  // A proxy that compresses marks the tag as weak, so it is looked for rather than compared.
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(json());
}

export function sendTagged(
  reply: FastifyReply,
  json: Buffer | string,
  personId: string,
  epoch: string,
): FastifyReply {
  return sendUnlessHeld(reply, etagOf(json, personId, epoch), () => json);
}
