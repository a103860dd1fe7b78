import { randomUUID } from 'node:crypto';
import type { Person } from '@crew-travel/contract/people/people';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import type { ImportChoices, ImportPreview, ImportRow } from '@crew-travel/contract/imports/sheets';
import { teamWeekend } from '../../access/scope';
import type { Viewer } from '../../access/viewer';
import { listPeople } from '../../people/peopleList';
import { changePlan } from '../../plan/changePlan';
import { addDraftStep, draftOf, withDraft } from '../../plan/drafts';
import { findChangeSet } from '../../plan/history';
import { loadPlan } from '../../plan/planStore';
import { inOneReading, inTransaction, type Db, type Trx } from '../../platform/database';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { JsonText } from '../../platform/tables';
import { lockTeam } from '../../platform/teamLock';
import { habitsOf, keepHabits, type Habits } from './habits';
import type { Losses } from './losses';
import {
  effectsOf,
  lastImportNumber,
  recall,
  remember,
  wasImported,
  type Learnt,
  type Memory,
} from './memory';
import type { IdMaker } from './newIds';
import { requireReady } from './preview';
import type { Questions } from './questions';
import type { Table } from './table';

export interface SheetUpload {
  bytes: Buffer;
  choices: ImportChoices;
  apply: boolean;
}

/** What a file is compared with. */
export interface ImportBasis {
  plan: Plan;
  /** The plan without the draft that is being imported into. */
  live: Plan;
  team: Person[];
  memory: Memory;
  habits: Habits;
}

export interface ImportContext<Field extends string> extends ImportBasis {
  table: Table<Field>;
  questions: Questions;
  /** The ids of what is gone from the sheet and is to be removed. */
  remove: Set<string>;
  losses: Losses;
  newId: IdMaker;
}

export interface Merged {
  plan: Plan;
  rows: ImportRow[];
  learnt: Learnt;
}

/** For a preview alone it has nothing else. */
export interface ImportProposal {
  preview: ImportPreview;
  operations?: Operation[];
  /** What to remember of the file. */
  news?: JsonText;
  newHabits?: Habits;
  carriesDocuments?: boolean;
}

/** A kind of file that changes a weekend's plan. */
export interface PlanImporter<Upload = SheetUpload> {
  summary: string;
  /** Long work for a worker thread. No lock or transaction is held meanwhile. */
  propose(upload: Upload, basis: ImportBasis): Promise<ImportProposal>;
  /** Stores what the last proposal brings besides the plan, in the same transaction. */
  alsoWrite?(trx: Trx, importId: string): Promise<void>;
}

const MAX_ATTEMPTS = 5;

/** Previews a file, or applies it as one change set: live, or as a step of the coordinator's draft. */
export async function importIntoPlan<Upload extends Omit<SheetUpload, 'bytes'>>(
  services: Services,
  author: Viewer,
  weekendId: string,
  { summary, propose, alsoWrite }: PlanImporter<Upload>,
  upload: Upload,
): Promise<ImportPreview> {
  const { id = randomUUID(), into = 'live' } = upload.choices;

  /** `mark` changes whenever the basis does. */
  async function standing(db: Db) {
    const weekend = await teamWeekend(db, author, weekendId);
    const stamp = await db.selectFrom('weekends').select('planStamp').where('id', '=', weekendId).execute();
    const draft = into === 'draft' ? await draftOf(db, author, weekendId) : [];
    const stepIds = draft.map((step) => step.id);
    const team = await listPeople(services, db, author.teamId);
    const mark = JSON.stringify([stamp, stepIds, team, await lastImportNumber(db, weekendId)]);
    return { weekend, draft, stepIds, team, mark };
  }

  async function read(db: Db): Promise<{ basis: ImportBasis; mark: string }> {
    const { weekend, stepIds, team, mark } = await standing(db);
    const { plan: live } = await loadPlan(db, weekend);
    const plan = stepIds.length > 0 ? await withDraft(db, author, live) : live;
    const [memory, habits] = [await recall(db, weekendId, stepIds), await habitsOf(db, author.teamId)];
    return { basis: { plan, live, team, memory, habits }, mark };
  }

  /** Null if the proposal's basis has changed. */
  async function write(trx: Trx, proposal: ImportProposal, basisMark: string): Promise<ImportPreview | null> {
    const { preview, operations = [], news = '[]', carriesDocuments } = proposal;
    await lockTeam(trx, author.teamId);
    const { draft, mark } = await standing(trx);
    if (await wasImported(trx, weekendId, id)) {
      return { ...preview, applied: true, change: (await findChangeSet(trx, weekendId, id)) ?? null };
    }
    if (mark !== basisMark) return null;
    requireReady(preview, upload.choices);

    const step = { id, summary, operations };
    // An import that adds nothing to a draft still stands or falls with it.
    const carrier = into === 'draft' && operations.length > 0 ? step : draft.at(-1);
    const effects = JSON.stringify(effectsOf(carrier?.operations ?? []));
    const carried = { carrierId: carrier?.id ?? id, state: carrier ? 'drafted' : 'live', effects } as const;
    await remember(trx, { weekendId, id, authorId: author.accountId, memory: news, ...carried });
    await keepHabits(trx, author.teamId, proposal.newHabits);
    await alsoWrite?.(trx, id);
    if (into === 'draft' && (carrier || !carriesDocuments)) {
      await addDraftStep(services, trx, author, weekendId, step);
      return { ...preview, applied: true };
    }
    const { entry } = await changePlan(services, trx, { author, weekendId, id }, () => ({
      ...step,
      carriesDocuments,
    }));
    return { ...preview, applied: true, change: entry };
  }

  return untilWritten(async () => {
    const { basis, mark } = await inOneReading(services.db, read);
    const proposal = await propose(upload, basis);
    return upload.apply ? inTransaction(services.db, (trx) => write(trx, proposal, mark)) : proposal.preview;
  });
}

/** An import is worked out with no lock. If an edit got in before its write, `attempt` gives null and runs again. */
export async function untilWritten(attempt: () => Promise<ImportPreview | null>): Promise<ImportPreview> {
  for (let count = 0; count < MAX_ATTEMPTS; count++) {
    const outcome = await attempt();
    if (outcome) return outcome;
  }
  throw new Refusal(
    409,
    'previewOutdated',
    'Other edits kept arriving, so nothing was imported. Check it again.',
  );
}
