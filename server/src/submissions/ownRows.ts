import type { Hint } from '@crew-travel/contract/common/hints';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Viewer } from '../access/viewer';
import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { sendTagged } from '../platform/taggedAnswer';
import { hintOffice, hintPeople } from '../realtime/hints';

/** Narrows a list to the person's rows. The office gets everyone's, unless it asks for its own. */
export function ownerFilter(viewer: Viewer, mine: string | undefined): { userId?: string } {
  return viewer.isOffice && mine !== 'true' ? {} : { userId: viewer.personId };
}

export function sendRows(
  { epoch }: Services,
  request: FastifyRequest,
  reply: FastifyReply,
  rows: unknown[],
): FastifyReply {
  return sendTagged(reply, JSON.stringify(rows), request.viewer.personId, epoch);
}

export async function hintOwnerAndOffice(
  services: Services,
  trx: Trx,
  { teamId, userId }: { teamId: string; userId: string },
  hint: Hint,
): Promise<void> {
  hintOffice(services, trx, teamId, hint);
  await hintPeople(services, trx, [userId], hint);
}
