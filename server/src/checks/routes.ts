import { doneSchema, idParamsSchema, idSchema } from '@crew-travel/contract/common/schemas';
import { reachedHolderSchema, remindedSchema } from '@crew-travel/contract/notifications/reach';
import { holdingSchema } from '@crew-travel/contract/people/people';
import { dismissalSchema, listedFindingSchema } from '@crew-travel/contract/checks/listedFindings';
import { remindSchema } from '@crew-travel/contract/notifications/planHolders';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import { requireTeammate, teamWeekend } from '../access/scope';
import { DONE, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { listHoldings } from './holdings';
import { listFindings, setDismissed } from './planCheck';
import { listPlanHolders } from './planHolders';
import { remindOfPlan } from './remind';

/** What tells the office that a weekend is ready: the plan check, and who has the plan. */
export function addChecks(api: Api, services: Services): void {
  const { db } = services;
  const params = idParamsSchema;
  const done = { 200: doneSchema };

  api.get(
    '/weekends/:id/findings',
    forOffice({ summary: 'The plan check', params, response: { 200: z.array(listedFindingSchema) } }),
    ({ viewer, params: { id } }) => listFindings(services, viewer, id),
  );

  api.put(
    '/weekends/:id/findings/:findingId',
    forOffice({
      summary: 'Dismiss a finding, or bring it back',
      params: params.extend({ findingId: idSchema }),
      body: dismissalSchema,
      response: done,
    }),
    async ({ viewer, params: { id, findingId }, body }) => {
      await setDismissed(services, viewer, { weekendId: id, findingKey: findingId }, body.dismissed);
      return DONE;
    },
  );

  api.get(
    '/weekends/:id/receipts',
    forOffice({
      summary: 'Who has the latest plan',
      params,
      response: { 200: z.array(reachedHolderSchema) },
    }),
    async ({ viewer, params: { id } }) => listPlanHolders(services, await teamWeekend(db, viewer, id)),
  );

  api.post(
    '/weekends/:id/receipts/remind',
    forOffice({
      summary: 'Remind people who have not acknowledged',
      params,
      body: remindSchema,
      response: { 200: remindedSchema },
    }),
    async ({ viewer, params: { id }, body }) =>
      remindOfPlan(services, await teamWeekend(db, viewer, id), body.userIds),
  );

  api.get(
    '/people/:id/holdings',
    forOffice({ summary: 'What someone still holds', params, response: { 200: z.array(holdingSchema) } }),
    async ({ viewer, params: { id } }) =>
      listHoldings(services, viewer, (await requireTeammate(db, viewer, id)).id),
  );
}
