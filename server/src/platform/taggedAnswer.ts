import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Sends JSON, or 304, under an ETag that covers all of it, whom it is for and the server's epoch. */
export function sendTagged(
  reply: FastifyReply,
  json: Buffer | string,
  personId: string,
  epoch: string,
): FastifyReply {
  const digest = createHash('sha256').update(`${epoch} ${personId} `).update(json).digest('base64url');
  const etag = `"${digest.slice(0, 27)}"`;
  reply.header('etag', etag);
  // A proxy that compresses marks the tag as weak, so it is looked for rather than compared.
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(json);
}
