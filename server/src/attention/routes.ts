import {
  attentionLineSchema,
  URGENCIES,
  weekendReadinessSchema,
  type AttentionLine,
  type WeekendReadiness,
} from '@crew-travel/contract/checks/attention';
import { breaksJourney } from '@crew-travel/contract/checks/findingKinds';
import { compareText } from '@crew-travel/contract/plan/planRecords';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { toldOnce } from './planLines';
import { seasonOf, type Season } from './season';
import { LINE_SOURCES } from './sources';
import { keepChecksStored } from './storedChecks';

async function listAttention(services: Services, season: Season): Promise<AttentionLine[]> {
  const lines = await Promise.all(LINE_SOURCES.map(async (source) => source(services, season)));
  return lines
    .flat()
    .sort((a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency) || compareText(a.at, b.at));
}

async function listReadiness({ db }: Services, { weekends }: Season): Promise<WeekendReadiness[]> {
  const receipts = await db
    .selectFrom('travellers')
    .innerJoin('planReceipts', (join) =>
      join
        .onRef('planReceipts.weekendId', '=', 'travellers.weekendId')
        .onRef('planReceipts.userId', '=', 'travellers.userId')
        .onRef('readerId', '=', 'travellers.userId')
        .onRef('acknowledgedRevision', '>=', 'revision'),
    )
    .select((row) => ['travellers.weekendId', row.fn.countAll().as('count')])
    .where('travellers.weekendId', 'in', ['', ...weekends.map(({ weekend }) => weekend.id)])
    .where('inParty', '=', 1)
    .groupBy('travellers.weekendId')
    .execute();
  const told = toldOnce(weekends);
  return weekends.map(({ weekend: { id }, counts, findings }) => ({
    weekendId: id,
    ...counts,
    confirmed: Number(receipts.find(({ weekendId }) => weekendId === id)?.count ?? 0),
    problems: findings.length,
    broken: findings.filter((one) => told.has(one) && breaksJourney(one)).length,
  }));
}

/** The office's view across the season. */
export function addAttention(api: Api, services: Services): void {
  keepChecksStored(services);

  api.get(
    '/office/attention',
    forOffice({
      summary: 'What needs the office, most urgent first',
      response: { 200: z.array(attentionLineSchema) },
    }),
    async ({ viewer }) => listAttention(services, await seasonOf(services, viewer)),
  );

  api.get(
    '/office/readiness',
    forOffice({
      summary: 'How ready each coming weekend is',
      response: { 200: z.array(weekendReadinessSchema) },
    }),
    async ({ viewer }) => listReadiness(services, await seasonOf(services, viewer)),
  );
}
