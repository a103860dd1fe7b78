import { doneSchema, idParamsSchema } from '@crew-travel/contract/common/schemas';
import {
  expenseEditSchema,
  expenseQuerySchema,
  expenseReviewSchema,
  expenseSchema,
  newExpenseSchema,
} from '@crew-travel/contract/paperwork/expenses';
import { z } from 'zod';
import type { Viewer } from '../access/viewer';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { sendRows } from '../submissions/ownRows';
import { withTeamLock, writeOnce } from '../submissions/writeOnce';
import { listExpenses } from './expenseRows';
import { addExpense, deleteExpense, editExpense, refuseWhileClaimed, reviewExpense } from './expenseWrites';

function ownWrite({ teamId, personId }: Viewer, action: string, clientId: string | undefined) {
  return { teamId, userId: personId, action, clientId };
}

export function addExpenses(api: Api, services: Services): void {
  const config = { access: 'person' } as const;
  const params = idParamsSchema;

  services.events.on('weekendDeleting', (trx, { weekendId }) => refuseWhileClaimed(trx, weekendId));

  api.get(
    '/expenses',
    {
      config,
      schema: {
        summary: "A person's claims, or everyone's for a coordinator",
        querystring: expenseQuerySchema,
        response: { 200: z.array(expenseSchema) },
      },
    },
    async (request, reply) =>
      sendRows(services, request, reply, await listExpenses(services.db, request.viewer, request.query)),
  );

  api.post(
    '/expenses',
    {
      config,
      schema: { summary: 'Submit a claim', body: newExpenseSchema, response: { 201: expenseSchema } },
    },
    ({ viewer, body }, reply) => {
      reply.code(201);
      return writeOnce(services, ownWrite(viewer, 'add claim', body.clientId), (trx) =>
        addExpense(services, trx, viewer, body),
      );
    },
  );

  api.patch(
    '/expenses/:id',
    {
      config,
      schema: {
        summary: 'Edit a claim that has not been reviewed',
        params,
        body: expenseEditSchema,
        response: { 200: expenseSchema },
      },
    },
    ({ viewer, params: { id }, body: { clientId, ...edit } }) =>
      writeOnce(services, ownWrite(viewer, `edit claim ${id}`, clientId), (trx) =>
        editExpense(services, trx, viewer, id, edit),
      ),
  );

  api.delete(
    '/expenses/:id',
    {
      config,
      schema: { summary: 'Delete a claim that has not been reviewed', params, response: { 200: doneSchema } },
    },
    ({ viewer, params: { id } }) =>
      writeOnce(services, ownWrite(viewer, 'delete claim', id), async (trx) => {
        await deleteExpense(services, trx, viewer, id);
        return DONE;
      }),
  );

  api.post(
    '/expenses/:id/review',
    {
      config: { access: 'office' },
      schema: {
        summary: 'Approve a claim, reject it or mark it paid',
        params,
        body: expenseReviewSchema,
        response: { 200: expenseSchema },
      },
    },
    ({ viewer, params: { id }, body }) =>
      withTeamLock(services, viewer.teamId, (trx) => reviewExpense(services, trx, viewer, id, body)),
  );
}
