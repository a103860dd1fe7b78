import { hash } from 'node:crypto';
import type {
  ImportChoices,
  ImportLoss,
  ImportOutcome,
  ImportPreview,
  ImportRow,
} from '@crew-travel/contract/imports/sheets';
import { Refusal } from '../../platform/refusal';
import { MAX_OPEN_QUESTIONS, type Questions } from './questions';
import type { Table } from './table';

export function previewRow(outcome: ImportOutcome, facts: Partial<ImportRow>): ImportRow {
  return { outcome, row: null, id: null, when: '', title: '', detail: '', changes: [], ...facts };
}

function removalOf({ outcome, id, title, when, detail }: ImportRow): ImportLoss[] {
  return outcome === 'gone' ? [{ id, message: `Remove ${title}`, detail: `${when} · ${detail}` }] : [];
}

export function previewOf(
  table: Pick<Table<string>, 'skipped' | 'columns' | 'fields'>,
  read: ImportRow[],
  questions: Questions,
  losses: ImportLoss[] = [],
): ImportPreview {
  const skipped = table.skipped.map(({ number, cells }) =>
    previewRow('skipped', { row: number, title: cells.filter(Boolean).join(', ').slice(0, 200) }),
  );
  const rows = [...read, ...skipped];
  const counts = { new: 0, changed: 0, unchanged: 0, gone: 0, skipped: 0 };
  for (const { outcome } of rows) counts[outcome]++;
  const notices = [...questions.notices];
  if (questions.tooMany)
    notices.push(`These are the first ${MAX_OPEN_QUESTIONS} questions. Settle them to see the rest.`);
  return {
    applied: false,
    change: null,
    digest: hash('sha1', JSON.stringify(read.filter(({ outcome }) => outcome !== 'unchanged')), 'base64url'),
    counts,
    losses: [...losses, ...read.flatMap(removalOf)].sort((a, b) => Number(!a.id) - Number(!b.id)),
    questions: questions.list(),
    notices,
    columns: table.columns,
    fields: table.fields,
    rows,
  };
}

/** An import is all or nothing, and does only what its preview showed. */
export function requireReady(preview: ImportPreview, { digest }: ImportChoices): void {
  const open = preview.questions.filter(({ answer }) => answer === null);
  const [first] = open;
  if (first) {
    const inSheet = first.row ? `Row ${first.row}${first.cell ? `, cell ${first.cell}` : ''}: ` : '';
    const where = first.source ? `${first.source.origin}: ` : inSheet;
    const more = open.length > 1 ? ` There are ${open.length} questions in all.` : '';
    throw new Refusal(422, 'openQuestions', `Nothing was imported. ${where}${first.message}${more}`, {
      questions: open,
    });
  }
  if (digest && digest !== preview.digest) {
    throw new Refusal(
      409,
      'previewOutdated',
      'Something changed since this preview, so nothing was imported. Check it again.',
    );
  }
}
