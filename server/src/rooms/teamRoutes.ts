import { doneSchema } from '@crew-travel/contract/common/schemas';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import {
  knownHotelSchema,
  pairingSchema,
  sharingEditSchema,
  sharingMarksSchema,
  type SharingEdit,
} from '@crew-travel/contract/rooms/sharing';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { requireSameTeam } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { DONE, type Api } from '../platform/api';
import { inBatches, inTransaction, type Db } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { hintOffice } from '../realtime/hints';
import { knownHotels, pairings } from './pastWeekends';
import { editSharingMarks, listSharingMarks } from './sharingStore';

/** People who have left may still be named, since their marks hold if they come back. */
async function requireTeammates(db: Db, viewer: Viewer, edit: SharingEdit): Promise<void> {
  for (const field of ['userIds', 'usualRoommateId', 'neverWithIds'] as const) {
    for (const batch of inBatches([...new Set([edit[field] ?? []].flat())])) {
      const people = db.selectFrom('users').select('teamId').where('erasedAt', 'is', null);
      const found = await people.where('id', 'in', batch).execute();
      for (const { teamId } of found) requireSameTeam(viewer, teamId);
      if (found.length < batch.length)
        throw new FieldError(field, 'One of these people is not in your team.');
    }
  }
}

/** What the office knows about rooming beyond any one weekend. */
export function addTeamRoomingRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/hotels',
    forOffice({ summary: "The hotels of the team's weekends", response: { 200: z.array(knownHotelSchema) } }),
    ({ viewer }) => knownHotels(db, viewer.teamId),
  );

  api.get(
    '/people/pairings',
    forOffice({ summary: 'Who has shared a room', response: { 200: z.array(pairingSchema) } }),
    ({ viewer }) => pairings(db, viewer.teamId),
  );

  api.get(
    '/people/sharing',
    forOffice({ summary: 'The sharing marks', response: { 200: z.array(sharingMarksSchema) } }),
    ({ viewer }) => listSharingMarks(db, viewer.teamId),
  );

  api.patch(
    '/people/sharing',
    forOffice({ summary: 'Set sharing marks', body: sharingEditSchema, response: { 200: doneSchema } }),
    async ({ viewer, body }) => {
      await inTransaction(db, async (trx) => {
        await lockTeam(trx, viewer.teamId);
        await requireTeammates(trx, viewer, body);
        await editSharingMarks(trx, viewer.teamId, body);
        hintOffice(services, trx, viewer.teamId, { topic: 'people' });
      });
      return DONE;
    },
  );
}
