import { doneSchema, idParamsSchema } from '@crew-travel/contract/common/schemas';
import {
  inviteeSchema,
  issuedLinkSchema,
  newPersonSchema,
  personEditSchema,
  personSchema,
} from '@crew-travel/contract/people/people';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { requireTeammate } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { revokeLinks } from '../accounts/links';
import { DONE, type Api } from '../platform/api';
import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { inviteByEmail, inviteEveryone, issueResetLink, reissueInvite } from './invites';
import {
  addPerson,
  changingPeople,
  deactivatePerson,
  editPerson,
  requireAnotherCoordinator,
} from './peopleEdits';
import { listPeople, personOf } from './peopleList';

export function addPeople(api: Api, services: Services): void {
  const params = idParamsSchema;
  const onePerson = { 200: personSchema };

  function changingPerson<Result>(
    { viewer, params: { id } }: { viewer: Viewer; params: { id: string } },
    work: (trx: Trx, user: Tables['users']) => Promise<Result>,
  ): Promise<Result> {
    return changingPeople(services, viewer.teamId, async (trx) =>
      work(trx, await requireTeammate(trx, viewer, id)),
    );
  }
  const asListed = (trx: Trx, { teamId, id }: Tables['users']) => personOf(services, trx, teamId, id);

  api.get(
    '/people',
    forOffice({ summary: 'The team', response: { 200: z.array(personSchema) } }),
    ({ viewer }) => listPeople(services, services.db, viewer.teamId),
  );

  api.post(
    '/people',
    forOffice({
      summary: 'Add someone without inviting them',
      body: newPersonSchema,
      response: { 201: personSchema },
    }),
    ({ viewer: { teamId }, body }, reply) => {
      reply.code(201);
      return changingPeople(services, teamId, async (trx) =>
        personOf(services, trx, teamId, await addPerson(services, trx, teamId, body)),
      );
    },
  );

  api.patch(
    '/people/:id',
    forOffice({ summary: 'Edit someone', params, body: personEditSchema, response: onePerson }),
    (request) =>
      changingPerson(request, async (trx, user) => {
        await editPerson(services, trx, user, request.body);
        return asListed(trx, user);
      }),
  );

  api.post(
    '/people/:id/deactivate',
    forOffice({ summary: 'Deactivate someone', params, response: onePerson }),
    (request) =>
      changingPerson(request, async (trx, user) => {
        await requireAnotherCoordinator(trx, user);
        await deactivatePerson(services, trx, user);
        return asListed(trx, user);
      }),
  );

  api.post(
    '/people/:id/reactivate',
    forOffice({ summary: 'Take someone back', params, response: onePerson }),
    (request) =>
      changingPerson(request, async (trx, user) => {
        await trx.updateTable('users').set({ deactivatedAt: null }).where('id', '=', user.id).execute();
        return asListed(trx, user);
      }),
  );

  api.post(
    '/people/:id/invite',
    forOffice({ summary: 'Issue a fresh invite', params, response: { 200: issuedLinkSchema } }),
    (request) =>
      changingPerson(request, async (trx, user) => reissueInvite(services, trx, await asListed(trx, user))),
  );

  api.delete(
    '/people/:id/invite',
    forOffice({ summary: 'Revoke an invite', params, response: { 200: doneSchema } }),
    (request) =>
      changingPerson(request, async (trx, user) => {
        await revokeLinks(trx, user.id);
        return DONE;
      }),
  );

  api.post(
    '/people/:id/reset-link',
    forOffice({ summary: 'Issue a password reset link', params, response: { 200: issuedLinkSchema } }),
    (request) =>
      changingPerson(request, async (trx, user) => issueResetLink(services, trx, await asListed(trx, user))),
  );

  api.post(
    '/invites',
    forOffice({
      summary: 'Add and invite someone',
      body: inviteeSchema,
      response: { 201: issuedLinkSchema },
    }),
    ({ viewer: { teamId }, body }, reply) => {
      reply.code(201);
      return changingPeople(services, teamId, (trx) => inviteByEmail(services, trx, teamId, body));
    },
  );

  api.post(
    '/invites/mail',
    forOffice({
      summary: 'Mail a fresh invite to everyone not yet in',
      response: { 200: z.array(issuedLinkSchema) },
    }),
    async ({ viewer: { teamId } }) => {
      const invited = await changingPeople(services, teamId, (trx) =>
        inviteEveryone(services, trx, teamId, true),
      );
      return invited.map(({ link }) => link);
    },
  );
}
