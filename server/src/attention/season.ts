import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import type { NameOf } from '@crew-travel/contract/checks/finding';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { Viewer } from '../access/viewer';
import { paperCheck } from '../checks/paperCheck';
import { namerOfTeam } from '../people/peopleList';
import type { Services } from '../platform/services';
import { seasonChecks, type StoredCheck, type StoredFinding } from './storedChecks';

export interface OpenWeekend extends StoredCheck {
  weekend: Weekend;
  /** Neither dismissed nor past. Only those about papers say whom they concern. */
  findings: (StoredFinding & { userIds?: string[] })[];
}

export interface Season {
  viewer: Viewer;
  now: string;
  nameOf: NameOf;
  /** Those with anything still to come, in date order. */
  weekends: OpenWeekend[];
}

/** Gives some of the lines of Needs you. It runs on every read, so it loads no plan that it can do without. */
export type LineSource = (services: Services, season: Season) => AttentionLine[] | Promise<AttentionLine[]>;

export async function seasonOf(services: Services, viewer: Viewer): Promise<Season> {
  const { db, clock } = services;
  const { teamId } = viewer;
  const now = clock.instant();
  const nameOf = await namerOfTeam(db, teamId);
  const checkPapers = await paperCheck(db, teamId, nameOf);
  const checks = (await seasonChecks(services, teamId)).filter(({ lastAt }) => lastAt >= now);
  const dismissals = await db
    .selectFrom('dismissedFindings')
    .selectAll()
    .where('weekendId', 'in', ['', ...checks.map(({ weekend }) => weekend.id)])
    .execute();
  const dismissed = new Set(dismissals.map(({ weekendId, findingKey }) => `${weekendId} ${findingKey}`));
  const weekends = checks.map((check) => ({
    ...check,
    findings: [...checkPapers(check.weekend, check.trips), ...check.findings].filter(
      ({ id, until }) => until >= now && !dismissed.has(`${check.weekend.id} ${id}`),
    ),
  }));
  return { viewer, now, nameOf, weekends };
}
