import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import type { Layout } from './columns';
import { Losses } from './losses';
import { newsIn } from './memory';
import { idMaker } from './newIds';
import type { ImportBasis, ImportContext, ImportProposal, Merged, SheetUpload } from './planImport';
import { previewOf } from './preview';
import { Questions } from './questions';
import { readTable } from './table';

/** What every sheet's task does around its own way of merging rows into the plan. */
export async function proposeFromSheet<Field extends string>(
  { bytes, choices, apply }: SheetUpload,
  basis: ImportBasis,
  layout: Layout<Field>,
  merge: (context: ImportContext<Field>) => Merged | Promise<Merged>,
): Promise<ImportProposal> {
  const questions = new Questions(choices.answers, basis.habits);
  const table = readTable(bytes, layout, choices, questions);
  const remove = new Set(choices.remove);
  const losses = new Losses(remove);
  const newId = idMaker(basis.plan, basis.live);
  const { plan, rows, learnt } = await merge({ ...basis, table, questions, remove, losses, newId });
  const preview = previewOf(table, rows, questions, losses.list);
  if (!apply) return { preview };
  return {
    preview,
    operations: operationsBetween(basis.plan, plan),
    news: newsIn(learnt, basis.memory),
    newHabits: questions.newHabits,
  };
}
