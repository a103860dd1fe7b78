import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { joinNamings, namingReader, type Naming } from '../cells/peopleCell';
import { columnIndex, columnLetter } from '../files/grid';
import type { ImportContext } from '../importer/planImport';
import { quoted, type Place } from '../importer/questions';
import type { TableRow } from '../importer/table';
import type { ItemSheet } from '../items/itemSheet';
import { itemTable, placeIn } from './itemRows';
import type { PlanColumn } from './layout';

/** "ü" is the tick of the Wingdings font. */
export const isMark = (text: string): boolean => /^(?:[x×✓✔☑✅√ü•●*1y]\ufe0f?|yes|true)$/iu.test(text);
export const isNoMark = (text: string): boolean => /^(?:[-–—☐0n]?|no|false|n\/a)$/i.test(text);

/** A schedule with a column for each department or person, and a mark where they are on a row. */
export function sheetOfMarks(context: ImportContext<PlanColumn>): ItemSheet {
  const { table, team, plan, questions } = context;
  const { inCell, inShort } = namingReader(team, partyOf(plan), questions);
  const columns = table.columns.filter(({ field }) => field === 'mark');
  const letters = new Set(columns.map(({ letter }) => letter));

  const byHeading = new Map<string, Naming | null>();
  function namedBy(heading: string): Naming | null {
    if (!byHeading.has(heading)) {
      const naming = inShort({ row: null, cell: null, value: heading.replace(/\s+/g, ' ') });
      byHeading.set(heading, naming);
    }
    return byHeading.get(heading) ?? null;
  }

  /** Null while it is asked. */
  function isOn(place: Place, heading: string): boolean | null {
    if (isMark(place.value) || isNoMark(place.value)) return isMark(place.value);
    const key = `mark ${place.value.toLowerCase()}`;
    const answer = questions.ask({
      key,
      rememberAs: key,
      place,
      message: `What does ${quoted(place.value)} mean under ${quoted(heading)}?`,
      choices: [
        ['on', 'They are on it'],
        ['off', 'They are not'],
      ],
    });
    return answer === null ? null : answer === 'on';
  }

  /** A mark merged across several columns stands under each. */
  function markIn(row: TableRow<string>, letter: string): Place {
    const origin = columnLetter(row.mergedFrom?.[columnIndex(letter)] ?? columnIndex(letter));
    return placeIn(row, letters.has(origin) ? origin : letter);
  }

  const inUse = columns.filter(({ letter }) => table.rows.some((row) => isMark(markIn(row, letter).value)));
  const readAs = inUse.flatMap(({ heading }) => {
    const person = team.find(({ id }) => namedBy(heading)?.terms.join() === id);
    return person && person.displayName !== heading ? `${heading} is ${person.displayName}` : [];
  });
  if (readAs.length > 0) questions.notices.add(`In the headings, ${readAs.join('; ')}.`);

  return {
    ...context,
    table: itemTable(table),
    datesRunDown: true,
    namingOf: (row) =>
      joinNamings([
        inCell(row.place('people')),
        ...columns.flatMap(({ letter, heading }) => {
          const marked = isOn(markIn(row, letter), heading);
          return marked === false ? [] : [marked && namedBy(heading)];
        }),
      ]),
  };
}
