import { doneSchema, freeText, idParamsSchema } from '@crew-travel/contract/common/schemas';
import { sheetFormatSchema } from '@crew-travel/contract/imports/sheets';
import {
  claimWeekendSchema,
  expenseEditSchema,
  expenseQuerySchema,
  expenseReviewSchema,
  expenseSchema,
  newExpenseSchema,
  paymentSchema,
} from '@crew-travel/contract/paperwork/expenses';
import { z } from 'zod';
import { forOffice, forPerson } from '../access/routeRules';
import type { Viewer } from '../access/viewer';
import { sendSheet } from '../imports/sendSheet';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { sendRows } from '../submissions/ownRows';
import { withTeamLock, writeOnce } from '../submissions/writeOnce';
import { claimSheet } from './claimSheet';
import { listClaimWeekends } from './claimWeekends';
import { listExpenses } from './expenseRows';
import {
  addExpense,
  deleteExpense,
  editExpense,
  payExpenses,
  refuseWhileClaimed,
  reviewExpense,
} from './expenseWrites';

function ownWrite({ teamId, personId }: Viewer, action: string, clientId: string | undefined) {
  return { teamId, userId: personId, action, clientId };
}

function addOwnRoutes(api: Api, services: Services): void {
  const params = idParamsSchema;

  api.get(
    '/expenses',
    forPerson({
      summary: "A person's claims, or everyone's for a coordinator",
      querystring: expenseQuerySchema,
      response: { 200: z.array(expenseSchema) },
    }),
    async (request, reply) =>
      sendRows(services, request, reply, await listExpenses(services.db, request.viewer, request.query)),
  );

  api.get(
    '/expenses/weekends',
    forPerson({
      summary: 'The weekends that a person can claim for',
      response: { 200: z.array(claimWeekendSchema) },
    }),
    async (request, reply) =>
      sendRows(services, request, reply, await listClaimWeekends(services.db, request.viewer)),
  );

  api.post(
    '/expenses',
    forPerson({ summary: 'Submit a claim', body: newExpenseSchema, response: { 201: expenseSchema } }),
    ({ viewer, body }, reply) => {
      reply.code(201);
      return writeOnce(services, ownWrite(viewer, 'add claim', body.clientId), (trx) =>
        addExpense(services, trx, viewer, body),
      );
    },
  );

  api.patch(
    '/expenses/:id',
    forPerson({
      summary: 'Edit a claim that has not been reviewed',
      params,
      body: expenseEditSchema,
      response: { 200: expenseSchema },
    }),
    ({ viewer, params: { id }, body: { clientId, ...edit } }) =>
      writeOnce(services, ownWrite(viewer, `edit claim ${id}`, clientId), (trx) =>
        editExpense(services, trx, viewer, id, edit),
      ),
  );

  api.delete(
    '/expenses/:id',
    forPerson({
      summary: 'Delete a claim that has not been reviewed',
      params,
      response: { 200: doneSchema },
    }),
    ({ viewer, params: { id } }) =>
      writeOnce(services, ownWrite(viewer, 'delete claim', id), async (trx) => {
        await deleteExpense(services, trx, viewer, id);
        return DONE;
      }),
  );
}

function addOfficeRoutes(api: Api, services: Services): void {
  const params = idParamsSchema;

  api.get(
    '/expenses/export',
    forOffice({
      summary: "The team's claims as a sheet",
      querystring: expenseQuerySchema.extend({
        format: sheetFormatSchema,
        search: freeText(200).optional(),
      }),
    }),
    async ({ viewer, query: { format, ...filter } }, reply) =>
      sendSheet(reply, await claimSheet(services.db, viewer, filter), format),
  );

  api.post(
    '/expenses/payments',
    forOffice({
      summary: "Mark one person's approved claims paid together",
      body: paymentSchema,
      response: { 200: doneSchema },
    }),
    ({ viewer, body }) =>
      writeOnce(services, ownWrite(viewer, 'pay claims', body.clientId), async (trx) => {
        await payExpenses(services, trx, viewer, body.expenseIds);
        return DONE;
      }),
  );

  api.post(
    '/expenses/:id/review',
    forOffice({
      summary: 'Approve a claim, reject it or mark it paid',
      params,
      body: expenseReviewSchema,
      response: { 200: expenseSchema },
    }),
    ({ viewer, params: { id }, body }) =>
      withTeamLock(services, viewer.teamId, (trx) => reviewExpense(services, trx, viewer, id, body)),
  );
}

export function addExpenses(api: Api, services: Services): void {
  services.events.on('weekendDeleting', (trx, { weekendId }) => refuseWhileClaimed(trx, weekendId));
  addOwnRoutes(api, services);
  addOfficeRoutes(api, services);
}
