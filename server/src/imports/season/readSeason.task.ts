import { randomUUID } from 'node:crypto';
import type { ImportPreview, ImportRow } from '@crew-travel/contract/imports/sheets';
import { WEEKEND_FIELDS } from '@crew-travel/contract/plan/weekendFields';
import { weekendFieldsSchema, type Weekend } from '@crew-travel/contract/plan/weekends';
import { daysBetween } from '@crew-travel/contract/time/time';
import { findCircuit } from '@crew-travel/contract/venues/circuits';
import { countryName } from '@crew-travel/contract/venues/countries';
import { dotted } from '@crew-travel/contract/text/dotted';
import { likelyCountry } from '../../weekends/weekendCountry';
import { checkedCell } from '../cells/fieldCell';
import { badFile } from '../files/grid';
import { bareWord } from '../importer/columns';
import type { Habits } from '../importer/habits';
import { printOf, sheetWins } from '../importer/merge';
import type { SheetUpload } from '../importer/planImport';
import { previewOf, previewRow } from '../importer/preview';
import { Questions, quoted } from '../importer/questions';
import { readTable, type TableRow } from '../importer/table';
import { SEASON_LAYOUT, type SeasonColumn } from './layout';
import { daysInWords, daysReader, type Days } from './readDays';
import { readPlace } from './readPlace';

export type KnownWeekend = Weekend & { hasPlan: boolean };
type Fields = Pick<Weekend, SeasonColumn>;
type Round = Days & Pick<Weekend, 'name' | 'venue'>;
type Row = TableRow<SeasonColumn>;

export interface SeasonEntry {
  id: string;
  fields: Fields;
  shown: ImportRow;
}

const MAX_WEEKENDS = 200;
/** Further apart than this, a namesake belongs to another season. */
const SAME_SEASON_DAYS = 240;

/** Fields that the sheet or the app wins together. */
const PARTS = {
  name: ['name'],
  venue: ['venue', 'timezone', 'country'],
  date: ['startDate', 'endDate'],
} as const;

const venueOf = ({ venue }: Round): string => findCircuit(venue)?.name ?? bareWord(venue);
const sameName = (a: Round, b: Round): boolean => bareWord(a.name) === bareWord(b.name);
const sameVenue = (a: Round, b: Round): boolean => a.venue !== '' && venueOf(a) === venueOf(b);
const overlap = (a: Round, b: Round): boolean => a.startDate <= b.endDate && b.startDate <= a.endDate;

/** Surest first. */
const LIKENESSES: ((a: Round, b: Round) => boolean)[] = [
  (a, b) => overlap(a, b) && sameName(a, b),
  (a, b) => overlap(a, b) && sameVenue(a, b),
  (a, b) => Math.abs(daysBetween(a.startDate, b.startDate)) < SAME_SEASON_DAYS && sameName(a, b),
];

function matchesOf(rounds: Round[], known: KnownWeekend[]): Map<Round, KnownWeekend> {
  const [matches, free] = [new Map<Round, KnownWeekend>(), new Set(known)];
  for (const isLike of LIKENESSES) {
    for (const round of rounds.filter((one) => !matches.has(one))) {
      const match = [...free].find((weekend) => isLike(round, weekend));
      if (match && free.delete(match)) matches.set(round, match);
    }
  }
  return matches;
}

function merged(row: Row, said: Fields, known: KnownWeekend, questions: Questions): Fields {
  const fields = { ...said };
  for (const [part, names] of Object.entries(PARTS)) {
    const [app = '', sheet = ''] = [known, said].map((values) =>
      names.map((name) => values[name]).join(', '),
    );
    // Moving a plan's days or clocks moves its items, which the weekend's own editor asks about.
    const movesPlan =
      known.hasPlan && names.some((name) => /Date|zone/.test(name) && known[name] !== said[name]);
    if (movesPlan) {
      questions.notices.add(
        `${known.name} already has a plan, so it keeps its ${part}. Row ${row.number} says ${sheet}: change that under Edit weekend.`,
      );
    }
    const subject = `The ${part} of ${quoted(known.name)}`;
    const place = row.place(names[0]);
    const base = questions.recall(`weekend ${known.id} ${part}`);
    const describe = () => ({ key: `${known.id} ${part}`, place, subject, inApp: app, inSheet: sheet });
    if (movesPlan || !sheetWins({ base, app, sheet }, questions, describe))
      for (const name of names) fields[name] = known[name];
  }
  return fields;
}

function entryOf(
  row: Row,
  round: Round,
  match: KnownWeekend | undefined,
  questions: Questions,
): SeasonEntry | null {
  const answer =
    match && !overlap(round, match)
      ? questions.ask({
          key: `moved ${match.id}`,
          topic: 'moved',
          place: row.place('startDate'),
          message: `There is a ${quoted(match.name)} on ${daysInWords(match)} already. Has it moved to ${daysInWords(round)}?`,
          choices: [
            ['same', 'It has moved'],
            ['other', 'Add another weekend'],
          ],
        })
      : 'same';
  const known = answer === 'same' ? match : undefined;
  const staysPut = known && (round.venue === '' || sameVenue(round, known));
  const place = answer && readPlace(row, questions, staysPut ? known : undefined);
  if (!place) return null;

  const said = { ...round, ...place, venue: round.venue || (known?.venue ?? '') };
  if (known && !row.text('name')) said.name = known.name;
  if (!staysPut) said.country ||= likelyCountry(said);
  const [id, fields] = known ? [known.id, merged(row, said, known, questions)] : [randomUUID(), said];
  for (const [part, names] of Object.entries(PARTS))
    questions.remember(`weekend ${id} ${part}`, printOf(names.map((name) => said[name]).join(', ')));

  const changes = Object.values(PARTS)
    .flat()
    .flatMap((name) =>
      known && known[name] !== fields[name]
        ? { field: WEEKEND_FIELDS[name].label, from: known[name], to: fields[name] }
        : [],
    );
  const shown = previewRow(known ? (changes.length > 0 ? 'changed' : 'unchanged') : 'new', {
    row: row.number,
    when: daysInWords(fields),
    title: fields.name,
    detail: dotted(fields.venue, countryName(fields.country), fields.timezone),
    changes,
  });
  return { id, fields, shown };
}

export default function readSeason(
  { bytes, choices }: SheetUpload,
  known: KnownWeekend[],
  habits: Habits,
  today: string,
): { preview: ImportPreview; entries: SeasonEntry[]; newHabits: Habits } {
  const questions = new Questions(choices.answers, habits);
  const table = readTable(bytes, SEASON_LAYOUT, choices, questions);
  if (table.rows.length > MAX_WEEKENDS)
    throw badFile(413, `A calendar can hold up to ${MAX_WEEKENDS} weekends.`);
  const readDays = daysReader(table.rows, today, questions);

  const rowOf = new Map<Round, Row>();
  for (const row of table.rows) {
    const { name: nameSchema, venue: venueSchema } = weekendFieldsSchema.shape;
    const namePlace = row.place(row.text('name') || !table.has('venue') ? 'name' : 'venue');
    const name = checkedCell(namePlace, nameSchema, questions);
    const [venue, days] = [checkedCell(row.place('venue'), venueSchema, questions), readDays(row)];
    if (name === '') questions.askToMend(namePlace, 'This row names no event or venue.');
    if (!name || venue === null || !days) continue;
    const round = { name, venue, ...days };
    const twin = [...rowOf].find(([other]) => overlap(round, other) && sameName(round, other));
    if (twin) questions.askToMend(namePlace, `Row ${twin[1].number} has this weekend too.`);
    else rowOf.set(round, row);
  }
  const matches = matchesOf([...rowOf.keys()], known);
  const entries = [...rowOf].flatMap(
    ([round, row]) => entryOf(row, round, matches.get(round), questions) ?? [],
  );
  const rows = entries.map(({ shown }) => shown);
  return { preview: previewOf(table, rows, questions), entries, newHabits: questions.newHabits };
}
