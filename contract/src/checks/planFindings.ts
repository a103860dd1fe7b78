import { nightsAway } from '../journey/nightsAway';
import type { FindAirport } from '../journey/overland';
import { planJourneys, type PlanWithStatus } from '../journey/planJourneys';
import type { Plan } from '../plan/plan';
import { compareText, partyOf } from '../plan/planRecords';
import { groundTravel } from '../vehicles/groundTravel';
import { clashes, shortRests } from './clashFindings';
import { leftByCopy } from './copyFindings';
import { withLinkedDelays } from './delayFindings';
import { oneForEachCause, type Finding, type NameOf } from './finding';
import { editsItem } from './fixes';
import {
  lateToAirport,
  missingLandings,
  missingRides,
  missingWaysHome,
  unlikelyTimes,
} from './flightFindings';
import type { Fix } from './listedFindings';
import { roomFindings } from './roomFindings';
import { troubleFindings } from './troubleFindings';
import { vehicleFindings } from './vehicleFindings';

function idlePeople(plan: Plan, nameOf: NameOf): Finding[] {
  const busy = partyOf({ ...plan, members: [] });
  return plan.members
    .filter(({ id }) => !busy.has(id))
    .map(({ id }) => ({
      key: `nothingPlanned ${id}`,
      kind: 'nothingPlanned',
      message: `${nameOf(id)} is in the party with nothing planned.`,
      userIds: [id],
      itemIds: [],
      roomIds: [],
      fixes: [],
      at: plan.weekend.startDate,
    }));
}

/** What is wrong with a weekend, seen together with the weekends around it, soonest first. */
export function planFindings(
  checked: PlanWithStatus,
  neighbours: readonly PlanWithStatus[],
  {
    nameOf,
    findAirport,
    departed,
  }: { nameOf: NameOf; findAirport: FindAirport; departed?: ReadonlySet<string> },
): Finding[] {
  const { plan } = checked;
  const party = planJourneys(checked, neighbours, findAirport);
  const check = { weekend: plan.weekend, party, nameOf, findAirport };
  const ownIds = new Set(plan.items.map(({ id }) => id));
  // A change set edits one weekend, so a fix for a neighbour's item is offered in that weekend's check.
  const isOwn = (fix: Fix): boolean =>
    fix.length > 0 && fix.every((edit) => !editsItem(edit) || ownIds.has(edit.itemId));
  function withOwnFixes(finding: Finding): Finding {
    const fixes = finding.fixes.filter(isOwn);
    const edits = fixes.length > 0 ? [] : finding.fixes.flat();
    const [itemId] = edits.flatMap((edit) =>
      !editsItem(edit) || ownIds.has(edit.itemId) ? [] : edit.itemId,
    );
    const holder = itemId && neighbours.find((other) => other.plan.items.some(({ id }) => id === itemId));
    return { ...finding, fixes, ...(holder && { fixInWeekendId: holder.plan.weekend.id }) };
  }

  // A cause comes before its effects.
  return oneForEachCause([
    ...leftByCopy(plan),
    ...unlikelyTimes(check, plan.items),
    ...missingLandings(check),
    ...withLinkedDelays(checked, troubleFindings(check)),
    ...lateToAirport(check),
    ...clashes(check),
    ...shortRests(check),
    ...missingRides(check),
    ...missingWaysHome(check),
    ...idlePeople(plan, nameOf),
    ...(plan.rooms.length > 0 ? roomFindings(plan, nameOf, nightsAway(plan, party), departed) : []),
    ...(plan.vehicles.length > 0
      ? vehicleFindings(plan, { nameOf, departed, travelOf: groundTravel(plan, party) })
      : []),
  ])
    .map(withOwnFixes)
    .sort((a, b) => compareText(a.at, b.at) || compareText(a.message, b.message));
}
