import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import { movesBetween, withLinksKept } from '@crew-travel/contract/plan/links';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { keepingPeople } from '@crew-travel/contract/plan/planRecords';
import { tidyText } from '../files/grid';
import type { Learnt } from '../importer/memory';
import { printOf, type Prints, type Values } from '../importer/merge';
import type { Merged } from '../importer/planImport';
import { previewRow } from '../importer/preview';
import { quoted } from '../importer/questions';
import { isOnASheet, listedIn, marksOf, memoryOf, ON_NO_SHEET } from './itemMemory';
import type { ItemSheet } from './itemSheet';
import { idsIn, itemFrom, NO_VALUES, valuesOf, type ItemField, type ItemValues } from './itemValues';
import { flightTitle, itemWording } from './itemWords';
import { matchItems, type Candidate } from './matchItems';
import { mergeFields } from './mergeFields';
import { offerToTakeOff } from './mergePeople';
import { readItemRows, type ItemRow } from './readRows';
import { settleTimes } from './rowTimes';
import { restates, settleScope } from './scope';

/** The items from which a sheet was exported, and the plan's version then. */
export interface Exported {
  items: PlanItem[];
  version: string;
}

export interface MergedItems extends Merged {
  /** The local times that each row was read as. */
  timesOf: Map<ItemRow['row'], { start: string; end: string }>;
}

export function mergeItems(
  sheet: ItemSheet,
  { items: exportedItems, version }: Exported = { items: [], version: '' },
): MergedItems {
  const { table, plan, memory, questions, remove, speaksFor } = sheet;
  const zone = plan.weekend.timezone;
  const wording = itemWording(sheet.team);
  const { describe, changesBetween } = wording;
  const valuesById = (items: PlanItem[]) =>
    new Map(items.map((item) => [item.id, valuesOf(item, zone)] as const));
  const [current, exported] = [valuesById(plan.items), valuesById(exportedItems)];
  const items = new Map(plan.items.map((item) => [item.id, item]));
  const learnt: Learnt = new Map();
  const timesOf: MergedItems['timesOf'] = new Map();

  function candidateOf(id: string): Candidate {
    const [values, known, was] = [current.get(id), memory.get(`item ${id}`), exported.get(id)];
    // What this sheet said before: as it was exported, unless it has been imported since.
    const remembered =
      was && known?.$version !== version ? { ...memoryOf(was), ...marksOf(was), $sheet: 'export' } : known;
    const { when = '', detail = '' } = values ? describe(values) : {};
    const listed = listedIn(remembered);
    const people = listed.length > 0 ? listed : idsIn(values?.people ?? '');
    return {
      id,
      label: `${when}, ${detail}`,
      values,
      people,
      current: values && marksOf(values),
      remembered,
    };
  }

  const read = readItemRows(sheet, (row) => exported.get(row.text('id')) ?? current.get(row.text('id')));
  const rememberedIds = [...memory.keys()].flatMap((key) => (key.startsWith('item ') ? [key.slice(5)] : []));
  const candidates = [...new Set([...rememberedIds, ...current.keys(), ...exported.keys()])]
    .sort()
    .map(candidateOf);
  const matches = matchItems(read, candidates, table.has('type'), questions);
  const scope = settleScope(matches, candidates, questions);
  // While a row cannot be read, what it would have named is not gone.
  const isAllRead = questions.openCount === 0;

  function isAddedAgain(
    { row, marks }: ItemRow,
    id: string,
    values: ItemValues,
    said: Values,
    base: Prints,
  ): boolean {
    const { people: _people, seat: _seat, bookingRef: _bookingRef, ...plain } = said;
    const isEdited =
      (![base.$who, base['+$who']].includes(marks.$who) && base.people !== printOf(values.people)) ||
      Object.entries(plain).some(([field, text = '']) => field in base && base[field] !== printOf(text));
    const answer = questions.ask({
      key: `removed ${id}`,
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

  function idFor({ marks }: ItemRow): string {
    let id;
    do id = sheet.newId('item', marks.$name, marks.$time);
    while (memory.has(`item ${id}`));
    return id;
  }

  function isWholeRow(row: ItemRow, item: Candidate): boolean {
    if (row.row.text('id') === item.id) return true;
    return isAllRead && (isOnASheet(item.remembered) ? scope.replaces.has(item) : restates(row, item));
  }

  function mergeRow(read: ItemRow, id: string, item: Candidate | null): ImportRow | null {
    const { row, times } = read;
    const { values: old, remembered: base } = item ?? {};
    const guessed = read.said.flightIata ? { type: 'flight', title: flightTitle(read.said) } : {};
    const settled = settleTimes(times, { ...NO_VALUES, ...guessed, ...old, ...read.said }, sheet);
    if (!settled) return null;
    for (const joined of read.rows) timesOf.set(joined, settled);
    const hasEnd = table.has('end') || table.has('endDate') || times.end !== null;
    const said: Values<ItemField> = {
      ...read.said,
      start: settled.start,
      ...(hasEnd && { end: settled.end }),
    };

    const isWhole = !item?.values || isWholeRow(read, item);
    const merged = old && mergeFields({ read, id, old, base, isWhole }, said, sheet, wording);
    const values = merged?.values ?? { ...NO_VALUES, ...guessed, ...said };
    const place = { ...read.marks, $type: printOf(said.type ?? values.type), $sheet: scope.sheet };
    learnt.set(`item ${id}`, {
      ...(merged ? { $sheet: base ? '' : ON_NO_SHEET, ...base, ...merged.learnt } : memoryOf(values)),
      ...(isWhole && place),
      ...(speaksFor && { $form: speaksFor.form }),
      ...(version && { $version: version }),
    });

    const unchanged = previewRow('unchanged', { row: row.number, ...describe(values) });
    if (!old && base && !isAddedAgain(read, id, values, said, base))
      return { ...unchanged, detail: 'Removed in the app' };
    if (old && changesBetween(old, values).length === 0) return unchanged;
    try {
      const made = itemFrom(values, id, zone, items.get(id));
      const next = valuesOf(made, zone);
      const changes = old ? changesBetween(old, next) : [];
      if (old && changes.length === 0) return unchanged;
      items.set(id, made);
      return previewRow(old ? 'changed' : 'new', { row: row.number, ...describe(next), changes });
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      return questions.askToMend(
        row.place(error.field === 'endAt' && hasEnd ? 'end' : 'start'),
        error.message,
      );
    }
  }

  const shown = new Map<string, ImportRow>();
  for (const [row, item] of matches) {
    const id = item?.id ?? idFor(row);
    const merged = mergeRow(row, id, item);
    if (merged) shown.set(id, merged);
  }

  function showChange(was: PlanItem, now: PlanItem, more: Partial<ImportRow> = {}): void {
    const [row, next] = [shown.get(now.id), valuesOf(now, zone)];
    const changes = [...(row?.changes ?? []), ...changesBetween(valuesOf(was, zone), next)];
    shown.set(now.id, previewRow('changed', { row: row?.row ?? null, ...describe(next), changes, ...more }));
  }

  // Someone whom even a part of the plan gives another flight between the same airports has likely been rebooked.
  const journeyOf = (userId: string, { from, to }: Values<ItemField>): string => `${userId} ${from} ${to}`;
  const journeys = new Set(
    read.flatMap(({ said }) =>
      said.flightIata && said.from && said.to
        ? idsIn(said.people ?? '').map((userId) => journeyOf(userId, said))
        : [],
    ),
  );
  const inSheet = new Set(matches.values());
  const inSkippedRows = new Set(table.skipped.flatMap(({ cells }) => cells.filter(Boolean)));
  for (const candidate of isAllRead ? candidates : []) {
    const { id, values, remembered } = candidate;
    const item = items.get(id);
    if (!item || !values || !remembered || inSheet.has(candidate)) continue;
    if (inSkippedRows.has(tidyText(values.title)) || inSkippedRows.has(values.flightIata)) continue;
    // A sheet of flights says nothing of the calls, nor a schedule of the flights.
    if (!table.has(values.flightIata ? 'flightIata' : 'title')) continue;
    if (scope.replaces.has(candidate)) {
      shown.set(id, previewRow('gone', { id, ...describe(values) }));
      if (remove.has(id) && items.delete(id)) learnt.set(`item ${id}`, null);
    } else {
      const bySheets = [remembered.$listed, remembered.$dropped, remembered['+people']].join(' ');
      const isLeftOut = (userId: string): boolean =>
        remembered.$form === speaksFor?.form && !!speaksFor?.userIds.has(userId) && bySheets.includes(userId);
      const off = item.assigneeIds.filter(
        (userId) =>
          (isLeftOut(userId) || (values.flightIata && journeys.has(journeyOf(userId, values)))) &&
          offerToTakeOff(userId, id, values, sheet, wording),
      );
      if (off.length === 0) continue;
      const stays = (userId: string): boolean => !off.includes(userId);
      const without = (ids = ''): string => idsIn(ids).filter(stays).join(' ');
      const lighter = keepingPeople(item, stays);
      items.set(id, lighter);
      showChange(item, lighter);
      learnt.set(`item ${id}`, {
        ...remembered,
        $listed: without(remembered.$listed),
        '+people': without(remembered['+people']),
      });
    }
  }
  if (read.length > 0 && !table.has('people')) {
    questions.notices.add('No column says who is on each item, so only the office will see the new ones.');
  }

  const edited = { ...plan, items: [...items.values()] };
  for (const { was, now } of movesBetween(edited.items, withLinksKept(plan.items, edited).items)) {
    showChange(was, now, { detail: `Moves with ${items.get(now.follows?.itemId ?? '')?.title}` });
  }
  const rows = [...shown.values()].sort((a, b) => (a.row ?? Number.MAX_VALUE) - (b.row ?? Number.MAX_VALUE));
  return { plan: edited, rows, learnt, timesOf };
}
