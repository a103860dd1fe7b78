import { FieldError } from '@crew-travel/contract/common/fieldError';
import { delaysIn } from '@crew-travel/contract/journey/linkedDelays';
import { KINDS, type Kind } from '@crew-travel/contract/plan/kinds';
import { refuseCircles, requireAnchors, withLinksKept } from '@crew-travel/contract/plan/links';
import { withPlacesKept } from '@crew-travel/contract/plan/places';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Conflict, Operation } from '@crew-travel/contract/plan/planChanges';
import { operationsBetween, planEditor } from '@crew-travel/contract/plan/planOperations';
import { peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import { planChecks } from '@crew-travel/contract/plan/planRules';
import { PLAN_CONFLICT } from '@crew-travel/contract/common/protocol';
import { requireActiveTeammates } from '../access/scope';
import { flightStatusByItem } from '../flightData/statusStore';
import { departedFrom, namesOfTeam } from '../people/peopleList';
import type { Db } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { listYielding, mapYielding, yieldToRequests } from '../platform/yieldToRequests';
import type { StoredPlan } from './planStore';

const MAX_CONFLICTS_LISTED = 100;

export async function conflictRefusal(
  db: Db,
  { plan, stampOf }: StoredPlan,
  found: Conflict[],
): Promise<Refusal> {
  const names = await namesOfTeam(db, plan.weekend.teamId);
  const conflicts = found.slice(0, MAX_CONFLICTS_LISTED).map((conflict) => {
    const stamp = stampOf(conflict.operation.kind, conflict.operation.id);
    return {
      ...conflict,
      changedBy: names.get(stamp?.updatedBy ?? '') ?? null,
      changedAt: stamp?.updatedAt ?? null,
    };
  });
  const [first] = conflicts;
  const what = `${first?.label} was ${first?.reason === 'removed' ? 'removed' : 'changed'}`;
  const message = `${what} by ${first?.changedBy ?? 'someone else'} in the meantime. Nothing was saved.`;
  return new Refusal(409, PLAN_CONFLICT, message, { conflicts });
}

/** By the field that a refusal should name. */
async function peopleAddedBy(operations: Operation[]): Promise<Map<string, Set<string>>> {
  const added = new Map<string, Set<string>>();
  const add = (field: string, userId: string) =>
    added.get(field)?.add(userId) ?? added.set(field, new Set([userId]));
  await mapYielding(operations, ({ kind, id, before, after }) => {
    if (kind === 'member' && after) add('userId', id);
    const { fields }: Kind = KINDS[kind];
    const already = new Set(peopleNamedIn(before));
    for (const [name, value] of Object.entries(after ?? {}))
      for (const userId of fields[name]?.perPerson ? peopleNamedIn({ [name]: value }) : [])
        if (!already.has(userId)) add(fields[name]?.sentAs ?? name, userId);
  });
  return added;
}

async function withFollowers(db: Db, before: Plan, edited: Plan): Promise<Plan> {
  const anchorIds = new Set(edited.items.flatMap(({ follows }) => follows?.itemId ?? []));
  const anchors = { ...edited, items: edited.items.filter(({ id }) => anchorIds.has(id)) };
  return withLinksKept(before.items, edited, delaysIn(await flightStatusByItem(db, anchors)));
}

/**
 * Applies operations to a plan, with the `linked` ones that they bring about, or throws the conflict or the broken
 * rule. A fresh edit that adds someone who has left, or a link to nothing, is refused; an older one (`skipLeavers`: a
 * draft, an undo) goes through without them.
 */
export async function applyChecked(
  db: Db,
  stored: StoredPlan,
  operations: Operation[],
  skipLeavers: boolean,
): Promise<{ plan: Plan; linked: Operation[] }> {
  const { id: weekendId, teamId } = stored.plan.weekend;
  if (
    operations.some(
      ({ kind, id, before, after }) => kind === 'weekend' && (id !== weekendId || !before || !after),
    )
  ) {
    throw new FieldError('operations', 'A change set can edit its own weekend, but not add or remove one.');
  }
  const departed = await departedFrom(db, teamId);
  const editor = planEditor(stored.plan, { departed });
  await mapYielding(operations, editor.apply);
  const { plan: edited, conflicts } = editor.finish();
  if (conflicts.length > 0) throw await conflictRefusal(db, stored, conflicts);
  refuseCircles(edited);
  if (!skipLeavers) requireAnchors(stored.plan.items, edited);
  await yieldToRequests();
  const followed = await withFollowers(db, stored.plan, edited);
  await yieldToRequests();
  const plan = withPlacesKept(stored.plan, followed);
  const linked = plan === edited ? [] : operationsBetween(edited, plan);
  await listYielding(planChecks(plan, [...operations, ...linked], skipLeavers));
  for (const [field, added] of await peopleAddedBy(operations)) {
    await requireActiveTeammates(
      db,
      teamId,
      skipLeavers ? [...added].filter((id) => !departed.has(id)) : added,
      field,
    );
  }
  return { plan, linked };
}
