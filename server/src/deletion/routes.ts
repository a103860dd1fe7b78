import { identitySchema } from '@crew-travel/contract/people/accounts';
import { doneSchema, idParamsSchema } from '@crew-travel/contract/common/schemas';
import { deletionsQuerySchema, pendingDeletionSchema } from '@crew-travel/contract/people/deletion';
import { HOUR_MS } from '@crew-travel/contract/time/time';
import { z } from 'zod';
import { forAccount, forOffice } from '../access/routeRules';
import { identityOf } from '../accounts/sessions';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { eraseAgain } from './erasePerson';
import {
  eraseNow,
  eraseThoseDue,
  giveLastCall,
  LAST_CALL_JOB,
  listDeletions,
  requestDeletion,
  withdrawDeletion,
  type DeletionRequest,
} from './requests';

export function addDeletion(api: Api, services: Services): void {
  services.jobs.every('eraseThoseDue', HOUR_MS, () => eraseThoseDue(services));
  services.jobs.handle<string>('eraseAgain', (userId) => eraseAgain(services, userId));
  services.jobs.handle<DeletionRequest>(LAST_CALL_JOB, (request) => giveLastCall(services, request));

  api.post(
    '/me/deletion',
    forAccount({ summary: "Ask for one's data to be deleted", response: { 200: identitySchema } }),
    async ({ viewer }) => {
      await requestDeletion(services, viewer);
      return identityOf(services.db, viewer.accountId);
    },
  );

  api.delete(
    '/me/deletion',
    forAccount({ summary: 'Withdraw a deletion request', response: { 200: identitySchema } }),
    async ({ viewer }) => {
      await withdrawDeletion(services, viewer);
      return identityOf(services.db, viewer.accountId);
    },
  );

  api.get(
    '/deletions',
    forOffice({
      summary: 'Deletions that are waiting',
      querystring: deletionsQuerySchema,
      response: { 200: z.array(pendingDeletionSchema) },
    }),
    ({ viewer, query }) => listDeletions(services.db, viewer.teamId, query.leavers === 'true'),
  );

  api.post(
    '/deletions/:id',
    forOffice({
      summary: 'Erase someone who has asked for it, or has left',
      params: idParamsSchema,
      response: { 200: doneSchema },
    }),
    async ({ viewer, params: { id } }) => {
      await eraseNow(services, viewer, id);
      return DONE;
    },
  );
}
