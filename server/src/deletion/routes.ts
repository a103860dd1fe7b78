import { identitySchema } from '@crew-travel/contract/people/accounts';
import { doneSchema, idParamsSchema } from '@crew-travel/contract/common/schemas';
import { pendingDeletionSchema } from '@crew-travel/contract/people/deletion';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import { z } from 'zod';
import { forAccount, forOffice } from '../access/routeRules';
import { identityOf } from '../accounts/sessions';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { eraseEarly, eraseThoseDue, listDeletions, requestDeletion } from './requests';

export function addDeletion(api: Api, services: Services): void {
  services.jobs.every('eraseThoseDue', HOUR_MS, () => eraseThoseDue(services));

  api.post(
    '/me/deletion',
    forAccount({ summary: "Ask for one's data to be deleted", response: { 200: identitySchema } }),
    async ({ viewer }) => {
      await requestDeletion(services, viewer);
      return identityOf(services.db, viewer.accountId);
    },
  );

  api.get(
    '/deletions',
    forOffice({ summary: 'Deletions that are waiting', response: { 200: z.array(pendingDeletionSchema) } }),
    ({ viewer }) => listDeletions(services.db, viewer.teamId),
  );

  api.post(
    '/deletions/:id',
    forOffice({
      summary: 'Carry out a deletion early',
      params: idParamsSchema,
      response: { 200: doneSchema },
    }),
    async ({ viewer, params: { id } }) => {
      await eraseEarly(services, viewer, id);
      return DONE;
    },
  );
}
