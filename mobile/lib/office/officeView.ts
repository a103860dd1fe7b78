import { byDisplayName } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import type { ChangeSet, Conflict } from '@crew-travel/contract/plan/planChanges';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { applyLinked } from './linkedPlan';

export type NameOf = (userId: string) => string;

/** One weekend as a coordinator works on it. */
export interface OfficeView {
  /** The live plan with this coordinator's draft applied. Edits start from it. */
  plan: Plan;
  /** What crew see now. */
  live: Plan;
  draft: ChangeSet[];
  /** Live items that the draft deletes. */
  deletedItems: PlanItem[];
  /** The travel party, with the draft applied. */
  partyIds: ReadonlySet<string>;
  /** The draft's operations that no longer fit the live plan. They are left out of `plan`. */
  conflicts: Conflict[];
  /** Whether edits go into the draft. */
  drafting: boolean;
  /** The whole team by name, deactivated people included. */
  people: Person[];
  peopleById: ReadonlyMap<string, Person>;
  /** Those who have left the team. */
  departed: ReadonlySet<string>;
  nameOf: NameOf;
  flightStatusByItem: OfficePlan['flightStatusByItem'];
}

export function namesOf(people: readonly Person[]): NameOf {
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
  return (userId) => names.get(userId) ?? FORMER_MEMBER;
}

export function officeViewOf(read: OfficePlan, team: Person[], draftChosen: boolean): OfficeView {
  const { plan: live, draft, flightStatusByItem } = read;
  const departed = new Set(team.filter(({ state }) => state === 'deactivated').map(({ id }) => id));
  const operations = draft.flatMap((step) => step.operations);
  const { plan, conflicts } = applyLinked(read, operations, { departed });
  const kept = new Set(plan.items.map(({ id }) => id));
  return {
    plan,
    conflicts,
    deletedItems: live.items.filter(({ id }) => !kept.has(id)),
    partyIds: partyOf(plan),
    live,
    draft,
    drafting: draftChosen || draft.length > 0,
    people: [...team].sort(byDisplayName),
    peopleById: new Map(team.map((person) => [person.id, person])),
    departed,
    nameOf: namesOf(team),
    flightStatusByItem,
  };
}
