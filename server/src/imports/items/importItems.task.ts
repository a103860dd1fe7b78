import { randomUUID } from 'node:crypto';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { movesBetween, withLinksKept } from '@crew-travel/contract/plan/links';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { applyOperations, reverseOperations } from '@crew-travel/contract/plan/planOperations';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { JsonText } from '../../platform/tables';
import { tidyText } from '../files/grid';
import type { Learnt } from '../importer/memory';
import { printsOf, sheetWins, type Prints, type Values } from '../importer/merge';
import type { ImportBasis, ImportContext, ImportProposal, Merged, SheetUpload } from '../importer/planImport';
import { previewRow } from '../importer/preview';
import { proposeFromSheet } from '../importer/proposeFromSheet';
import { quoted } from '../importer/questions';
import { idsIn, itemFrom, NO_VALUES, valuesOf, type ItemField, type ItemValues } from './itemValues';
import { fieldWords } from './itemWords';
import { ITEM_LAYOUT, type ItemColumn } from './layout';
import { marksOf, matchItems } from './matchItems';
import { flightTitle, readItemRows, type ItemRow } from './readRows';
import { settleTimes } from './rowTimes';

const NAMES_SHOWN = 4;
const labelOf = (field: ItemField): string => ITEM_LAYOUT.columns[field].label;

function mergeItems(context: ImportContext<ItemColumn>, exportedItems: PlanItem[], version: string): Merged {
  const { table, plan, team, memory, questions, remove } = context;
  const zone = plan.weekend.timezone;
  const names = new Map(team.map(({ id, displayName }) => [id, displayName]));
  const words = (field: ItemField, value = ''): string =>
    fieldWords(field, value, (id) => names.get(id) ?? FORMER_MEMBER);
  const valuesById = (items: PlanItem[]) =>
    new Map(items.map((item) => [item.id, valuesOf(item, zone)] as const));
  const [current, exported] = [valuesById(plan.items), valuesById(exportedItems)];
  const items = new Map(plan.items.map((item) => [item.id, item]));
  const learnt: Learnt = new Map();

  function describe({
    start,
    title,
    flightIata,
    people,
  }: ItemValues): Pick<ImportRow, 'when' | 'title' | 'detail'> {
    const ids = idsIn(people);
    const more = ids.length > NAMES_SHOWN ? ` and ${ids.length - NAMES_SHOWN} more` : '';
    const who = words('people', ids.slice(0, NAMES_SHOWN).join(' ')) + more || 'Nobody: the office only';
    return {
      when: words('start', start),
      title: flightIata ? `${title} · ${flightIata}` : title,
      detail: who,
    };
  }

  /** What this sheet said before: as it was exported, unless it has been imported since. */
  function baseOf(id: string): Prints | undefined {
    const [remembered, was] = [memory.get(`item ${id}`), exported.get(id)];
    return was && remembered?.$version !== version ? { ...printsOf(was), ...marksOf(was) } : remembered;
  }

  function changeOf(field: ItemField, from: string, to: string): ImportRow['changes'] {
    if (field !== 'people')
      return [{ field: labelOf(field), from: words(field, from), to: words(field, to) }];
    const onlyIn = (a: string, b: string): string =>
      words(
        field,
        idsIn(a)
          .filter((id) => !b.includes(id))
          .join(' '),
      );
    const moves = [
      { field: 'Taken off', from: onlyIn(from, to), to: '' },
      { field: 'Added', from: '', to: onlyIn(to, from) },
    ];
    return moves.filter((move) => move.from || move.to);
  }

  function isAddedAgain({ row }: ItemRow, values: ItemValues, sheet: Prints, base: Prints): boolean {
    const isEdited = Object.keys(NO_VALUES).some(
      (field) => field in sheet && field in base && sheet[field] !== base[field],
    );
    const answer = questions.ask({
      key: `removed ${row.number}`,
      topic: 'removed',
      place: row.place('title'),
      message: `${quoted(values.title)} was removed in the app, but is still in the sheet.`,
      choices: [
        ['app', 'Keep it removed'],
        ['sheet', 'Add it again'],
      ],
      safely: isEdited ? undefined : 'app',
    });
    return answer === 'sheet';
  }

  function mergeRow(read: ItemRow, id: string, marks: Prints): ImportRow | null {
    const { row, times } = read;
    const [old, base] = [current.get(id), baseOf(id)];
    const guessed = read.said.flightIata ? { type: 'flight', title: flightTitle(read.said) } : {};
    const values: ItemValues = { ...NO_VALUES, ...guessed, ...old, ...read.said };
    const settled = settleTimes(times, values, context);
    if (!settled) return null;
    const hasEnd = table.has('end') || table.has('endDate') || times.end !== null;
    const said: Values<ItemField> = {
      ...read.said,
      start: settled.start,
      ...(hasEnd && { end: settled.end }),
    };
    const prints = printsOf(said);
    learnt.set(`item ${id}`, { ...base, ...prints, ...marks, ...(version && { $version: version }) });
    Object.assign(values, said);

    if (!old && base && !isAddedAgain(read, values, prints, base)) {
      return previewRow('unchanged', { row: row.number, ...describe(values), detail: 'Removed in the app' });
    }
    for (const field of old ? (Object.keys(said) as ItemField[]) : []) {
      const [app = '', sheet] = [old?.[field], values[field]];
      const wins = sheetWins({ base: base?.[field], app, sheet }, questions, () => ({
        key: `differs ${row.number} ${field}`,
        place: row.place(field),
        subject: `${quoted(values.title)}: ${labelOf(field)}`,
        inApp: words(field, app),
        inSheet: words(field, sheet),
      }));
      if (!wins) values[field] = app;
    }
    const differing = (next: ItemValues) =>
      (Object.keys(next) as ItemField[]).filter((field) => next[field] !== old?.[field]);
    if (differing(values).length === 0)
      return previewRow('unchanged', { row: row.number, ...describe(values) });
    try {
      const item = itemFrom(values, id, zone, items.get(id));
      const next = valuesOf(item, zone);
      const changes = old ? differing(next).flatMap((field) => changeOf(field, old[field], next[field])) : [];
      const outcome = old ? (changes.length > 0 ? 'changed' : 'unchanged') : 'new';
      if (outcome !== 'unchanged') items.set(id, item);
      return previewRow(outcome, { row: row.number, ...describe(next), changes });
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      return questions.askToMend(
        row.place(error.field === 'endAt' && hasEnd ? 'end' : 'start'),
        error.message,
      );
    }
  }

  const read = readItemRows(context, (row) => exported.get(row.text('id')) ?? current.get(row.text('id')));
  const marksByRow = new Map(
    read.map((row) => {
      const { date, clock } = row.times.start;
      return [row, marksOf({ ...row.said, start: `${date}T${clock.time}` })] as const;
    }),
  );
  const rememberedIds = [...memory.keys()].flatMap((key) => (key.startsWith('item ') ? [key.slice(5)] : []));
  const candidates = [...new Set([...rememberedIds, ...current.keys(), ...exported.keys()])].map((id) => {
    const values = current.get(id);
    const { when = '', detail = '' } = values ? describe(values) : {};
    return { id, label: `${when}, ${detail}`, current: values && marksOf(values), remembered: baseOf(id) };
  });
  const matched = matchItems(marksByRow, candidates, table.has('type'), questions);
  const isWhole = questions.openCount === 0;
  const rowByItem = new Map<string, ImportRow>();
  const rows = [...marksByRow].flatMap(([row, marks]) => {
    const id = matched.get(row) ?? randomUUID();
    const merged = matched.has(row) ? mergeRow(row, id, marks) : null;
    if (merged) rowByItem.set(id, merged);
    return merged ?? [];
  });

  const inSheet = new Set(matched.values());
  const inSkippedRows = new Set(table.skipped.flatMap(({ cells }) => cells));
  for (const { id, remembered } of isWhole ? candidates : []) {
    const values = current.get(id);
    if (!values || !remembered || inSheet.has(id) || inSkippedRows.has(tidyText(values.title))) continue;
    rows.push(previewRow('gone', { id, ...describe(values) }));
    if (remove.has(id) && items.delete(id)) learnt.set(`item ${id}`, null);
  }
  if (read.length > 0 && !table.has('people')) {
    questions.notices.add('No column says who is on each item, so only the office will see the new ones.');
  }
  const edited = { ...plan, items: [...items.values()] };
  for (const { was, now } of movesBetween(edited.items, withLinksKept(plan.items, edited).items)) {
    const [old, next] = [valuesOf(was, zone), valuesOf(now, zone)];
    const detail = `Moves with ${items.get(now.follows?.itemId ?? '')?.title}`;
    const row = rowByItem.get(now.id) ?? previewRow('changed', {});
    if (!rowByItem.has(now.id)) rows.push(row);
    const changes = [...row.changes, ...changeOf('start', old.start, next.start)];
    Object.assign(row, { ...describe(next), outcome: 'changed', detail, changes });
  }
  return { plan: edited, rows, learnt };
}

export default function importItems(
  upload: SheetUpload,
  basis: ImportBasis,
  changesSince: (version: number) => Promise<JsonText[]>,
): Promise<ImportProposal> {
  /** The items as they were exported: the live plan with every later change taken back. */
  async function itemsAt(version: string): Promise<PlanItem[]> {
    if (!/^\d{1,9}$/.test(version)) return [];
    const later = (await changesSince(Number(version))).flatMap((text) => JSON.parse(text) as Operation[]);
    return applyOperations(basis.live, reverseOperations(later), { overwrite: true }).plan.items;
  }

  return proposeFromSheet(upload, basis, ITEM_LAYOUT, async (context) => {
    const ids = new Set(context.plan.items.map(({ id }) => id));
    // Another weekend's export has versions too, but they mean nothing here.
    const version = context.table.rows.find((row) => ids.has(row.text('id')))?.text('version') ?? '';
    return mergeItems(context, await itemsAt(version), version);
  });
}
