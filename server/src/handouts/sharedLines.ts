import { planJourneys, type PlanWithStatus } from '@crew-travel/contract/journey/planJourneys';
import { isTransfer, stepOf, type Times } from '@crew-travel/contract/journey/steps';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Entry } from '@crew-travel/contract/trip/trip';
import { lineOf, type EntryStep, type Line } from './lines';

/** The weekend's, and then its neighbours'. */
export type Plans = [Required<PlanWithStatus>, ...Required<PlanWithStatus>[]];

/** Words an item for all who are on it. A ride waits for a late flight as on their own pages, if it does on each. */
export function sharedLiner([own, ...neighbours]: Plans): (entry: Entry) => { step: EntryStep; line: Line } {
  const expected = new Map<string, Times[]>();
  for (const { journey } of planJourneys(own, neighbours))
    for (const step of journey.steps)
      if (isTransfer(step) && step.weekend === own.plan.weekend) appendTo(expected, step.item.id, step);

  return (entry) => {
    const [first, ...others] = expected.get(entry.id) ?? [];
    const isAgreed = others.every(({ startMs }) => startMs === first?.startMs);
    const flightStatus = own.statusByItem.get(entry.id) ?? null;
    const step = stepOf({ flightStatus, times: isAgreed ? first : undefined, ...entry }, own.plan.weekend);
    const line = lineOf(step, { isShared: true });
    return { step, line: isAgreed ? line : { ...line, flag: 'Some land late' } };
  };
}
