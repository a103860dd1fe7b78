import { createHash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';

export interface TaggedAnswer {
  etag: string;
  body: Buffer;
}

/** Serialises an answer, with an ETag that covers all of it, whom it is for and the server's epoch. */
export function taggedAnswer(value: unknown, personId: string, epoch: string): TaggedAnswer {
  const body = Buffer.from(JSON.stringify(value));
  const digest = createHash('sha256').update(`${epoch} ${personId} `).update(body).digest('base64url');
  return { etag: `"${digest.slice(0, 27)}"`, body };
}

export function sendTagged(
  request: FastifyRequest,
  reply: FastifyReply,
  { etag, body }: TaggedAnswer,
): FastifyReply {
  reply.header('etag', etag);
  // A proxy that compresses marks the tag as weak, so it is looked for rather than compared.
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(body);
}
