import { idParamsSchema } from '@crew-travel/contract/common/schemas';
import { byDisplayName } from '@crew-travel/contract/people/names';
import {
  partyMemberSchema,
  phoneSharingSchema,
  sharedPhoneSchema,
  type PartyMember,
} from '@crew-travel/contract/people/party';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { z } from 'zod';
import { forAccount, forPerson } from '../access/routeRules';
import { requireWeekend } from '../access/scope';
import { partyMembers } from '../chat/readers';
import type { Api } from '../platform/api';
import { inTransaction, type Db } from '../platform/database';
import type { Services } from '../platform/services';
import { sendTagged } from '../platform/taggedAnswer';
import { hintFellowTravellers, hintOffice, hintPeople } from '../realtime/hints';

async function listParty(db: Db, weekendId: string): Promise<PartyMember[]> {
  const members = await partyMembers(db, weekendId)
    .select(['id', 'displayName', 'groups', 'sharedPhone as phone'])
    .orderBy('id')
    .execute();
  return members
    .sort(byDisplayName)
    .map((member) => ({ ...member, groups: JSON.parse(member.groups) as string[] }));
}

export function addParty(api: Api, services: Services): void {
  const { db } = services;
  const sharing = ['sharedPhone', 'phone as officePhone'] as const;

  services.events.on('planChanged', async (trx, { before, after }) => {
    const [was, now] = [partyOf(before), partyOf(after)];
    const staying = [...now].filter((id) => was.has(id));
    if (staying.length < Math.max(was.size, now.size))
      await hintPeople(services, trx, staying, { topic: 'party', weekendId: after.weekend.id });
  });

  api.get(
    '/weekends/:id/party',
    forPerson({
      summary: 'The travel party, with the numbers that are shared',
      params: idParamsSchema,
      response: { 200: z.array(partyMemberSchema) },
    }),
    async ({ viewer, params: { id } }, reply) => {
      await requireWeekend(db, viewer, id);
      return sendTagged(reply, JSON.stringify(await listParty(db, id)), viewer.personId, services.epoch);
    },
  );

  api.get(
    '/me/shared-phone',
    forAccount({ summary: 'The number that fellow travellers get', response: { 200: phoneSharingSchema } }),
    ({ viewer }) =>
      db.selectFrom('users').select(sharing).where('id', '=', viewer.accountId).executeTakeFirstOrThrow(),
  );

  api.put(
    '/me/shared-phone',
    forAccount({
      summary: 'Share a number, or withdraw it',
      body: sharedPhoneSchema,
      response: { 200: phoneSharingSchema },
    }),
    ({ viewer: { accountId, teamId }, body: { sharedPhone } }) =>
      inTransaction(db, async (trx) => {
        await hintFellowTravellers(services, trx, [accountId]);
        hintOffice(services, trx, teamId, { topic: 'party' });
        return trx
          .updateTable('users')
          .set({ sharedPhone })
          .where('id', '=', accountId)
          .returning(sharing)
          .executeTakeFirstOrThrow();
      }),
  );
}
