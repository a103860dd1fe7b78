import { randomUUID } from 'node:crypto';
import type { Person } from '@crew-travel/contract/people/people';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import type { ImportChoices, ImportPreview, ImportRow } from '@crew-travel/contract/imports/sheets';
import { teamWeekend } from '../../access/scope';
import type { Viewer } from '../../access/viewer';
import { listPeople } from '../../people/peopleList';
import { changePlan } from '../../plan/changePlan';
import { addDraftStep, draftOf, withDraft } from '../../plan/drafts';
import { findChangeSet } from '../../plan/history';
import { loadPlan } from '../../plan/planStore';
import { inOneReading, inTransaction, type Db, type Trx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { lockTeam } from '../../platform/teamLock';
import type { Layout } from './columns';
import { effectsOf, recall, remember, wasImported, type Learnt, type Memory } from './memory';
import { previewOf, requireReady } from './preview';
import { Questions } from './questions';
import { readTable, type Table } from './table';

export interface SheetUpload {
  bytes: Buffer;
  choices: ImportChoices;
  apply: boolean;
}

export interface ImportContext<Field extends string> {
  table: Table<Field>;
  plan: Plan;
  team: Person[];
  memory: Memory;
  questions: Questions;
  /** The ids of what is gone from the sheet and is to be removed. */
  remove: Set<string>;
}

export interface Merged {
  plan: Plan;
  rows: ImportRow[];
  learnt: Learnt;
}

/** A kind of sheet that changes a weekend's plan. */
export interface PlanImporter<Field extends string> {
  layout: Layout<Field>;
  summary: string;
  merge(db: Db, context: ImportContext<Field>): Promise<Merged>;
}

/** Previews a sheet, or applies it as one change set: live, or as a step of the coordinator's draft. */
export async function importIntoPlan<Field extends string>(
  services: Services,
  author: Viewer,
  weekendId: string,
  importer: PlanImporter<Field>,
  { bytes, choices, apply }: SheetUpload,
): Promise<ImportPreview> {
  await teamWeekend(services.db, author, weekendId);
  const questions = new Questions(choices.answers);
  const table = await readTable(bytes, importer.layout, choices, questions);
  const { id = randomUUID(), into = 'live' } = choices;

  async function work(trx: Trx): Promise<ImportPreview> {
    if (apply) await lockTeam(trx, author.teamId);
    const { plan: live } = await loadPlan(trx, await teamWeekend(trx, author, weekendId));
    const draft = into === 'draft' ? await draftOf(trx, author, weekendId) : [];
    const stepIds = draft.map((step) => step.id);
    const plan = stepIds.length > 0 ? await withDraft(trx, author, live) : live;
    const memory = await recall(trx, weekendId, stepIds);
    const team = await listPeople(services, trx, author.teamId);
    const merged = await importer.merge(trx, {
      table,
      plan,
      team,
      memory,
      questions,
      remove: new Set(choices.remove),
    });
    const preview = previewOf(table, merged.rows, questions);
    if (!apply) return preview;
    if (await wasImported(trx, weekendId, id)) {
      return { ...preview, applied: true, change: (await findChangeSet(trx, weekendId, id)) ?? null };
    }
    requireReady(preview, choices);

    const step = { id, summary: importer.summary, operations: operationsBetween(plan, merged.plan) };
    // An import that adds nothing to a draft still stands or falls with it.
    const carrier = into === 'draft' && step.operations.length > 0 ? step : draft.at(-1);
    const effects = JSON.stringify(effectsOf(carrier?.operations ?? []));
    const carried = { carrierId: carrier?.id ?? id, state: carrier ? 'drafted' : 'live', effects } as const;
    await remember(trx, { weekendId, id, authorId: author.accountId, ...carried }, memory, merged.learnt);
    if (into === 'draft') {
      await addDraftStep(services, trx, author, weekendId, step);
      return { ...preview, applied: true };
    }
    const { entry } = await changePlan(services, trx, { author, weekendId, id }, () => step);
    return { ...preview, applied: true, change: entry };
  }
  return (apply ? inTransaction : inOneReading)(services.db, work);
}
