import { nameMatcher, shortNameMatcher } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import { TYPE_NAMES } from '@crew-travel/contract/plan/itemFields';
import { EVERYONE, isShortForGroup } from '../cells/peopleCell';
import type { GridRow } from '../files/grid';
import { bareWord, type Headings, type Layout } from '../importer/columns';
import { ITEM_LAYOUT } from '../items/layout';
import { holds, namesFlight, PERSON_COLUMNS, PLAN_COLUMNS, type PlanColumn } from './layout';
import { isMark, isNoMark } from './marks';
import { masterHeadings } from './masterHeadings';

type Found = Headings<PlanColumn>;
type Test = (text: string) => boolean;

const most = (texts: string[], test: Test): boolean => 2 * texts.filter(test).length > texts.length;
const textsBelow = ({ index }: Found, rows: GridRow[], column: number): string[] =>
  rows.slice(index + 1).flatMap(({ cells, mergedFrom }) => {
    const merged = cells[mergedFrom?.[column] ?? column] ?? '';
    return (isMark(merged) ? merged : cells[column]) || [];
  });

/** Departments may stand in one row, with their people in the next. */
function withRowOfNames(found: Found, rows: GridRow[]): Found {
  const { index, headings, fields } = found;
  const next = rows[index + 1]?.cells ?? [];
  const isOfNames =
    next.filter(Boolean).length > 1 &&
    fields.every(
      (field, at) =>
        !['date', 'start', 'title'].includes(field ?? '') || [headings[at], ''].includes(next[at] ?? ''),
    );
  if (!isOfNames) return found;
  const width = Math.max(headings.length, next.length);
  return {
    index: index + 1,
    fields,
    headings: Array.from({ length: width }, (_, at) => next[at] || headings[at] || ''),
  };
}

function marksHeadings(plain: Found, rows: GridRow[], isOfTeam: Test): Found | null {
  const found = withRowOfNames(plain, rows);
  const hasNames = found.fields.some(
    (field, at) =>
      field === 'people' && textsBelow(found, rows, at).some((text) => !isMark(text) && !isNoMark(text)),
  );
  const fields = found.headings.map((heading, at) => {
    const texts = textsBelow(found, rows, at);
    if (texts.length === 0 && found.fields[at] === 'people') return null;
    // Beside a column of names, ticks are more likely to say "Booked".
    if (hasNames && (found.fields[at] || !isOfTeam(heading) || !texts.some(isMark)))
      return found.fields[at] ?? null;
    const isMarked =
      (texts.some(isMark) && most(texts, (text) => isMark(text) || isNoMark(text))) ||
      (!found.fields[at] && isOfTeam(heading) && !texts.every(isNoMark));
    return heading && isMarked && found.fields[at] !== 'start' ? 'mark' : (found.fields[at] ?? null);
  });
  const namesSomeone = fields.some(
    (field, at) =>
      field === 'mark' &&
      isOfTeam(found.headings[at] ?? '') &&
      textsBelow(found, rows, at).some((text) => isMark(text) || text.length === 1),
  );
  return namesSomeone ? { ...found, fields } : null;
}

/** "BA389 09:00" needs no column for its time, and a list of arrivals is asked for each flight's. */
function withTimesInFlights(found: Found, rows: GridRow[]): Found {
  const flights = textsBelow(found, rows, found.fields.indexOf('flightIata')).slice(0, 40);
  return flights.some(holds('clocks')) || (flights.length > 0 && found.fields.includes('endDate'))
    ? { ...found, within: ['start'] }
    : found;
}

/** The plan in any of its shapes: a row for each item, the same with marks, or a row for each person. */
export function planLayout(team: Person[]): Layout<PlanColumn> {
  const [findName, findShort] = [nameMatcher(team), shortNameMatcher(team)];
  const groups = new Set(team.flatMap((person) => person.groups.map(bareWord)));
  const isNameOrGroup: Test = (text) => groups.has(bareWord(text)) || !!findName(text).person;
  const isOfTeam: Test = (text) =>
    [...groups].some((group) => isShortForGroup(bareWord(text), group)) ||
    EVERYONE.test(bareWord(text)) ||
    findShort(text).length > 0;
  const isOfNames = (texts: string[]): boolean =>
    most(texts, (name) => Object.values(findName(name)).flat().some(Boolean));
  const namesPeople: Test = (text) => [text, ...text.split(/[;,\n]/, 2)].some(isNameOrGroup);

  function isMaster(master: Found, found: Found, rows: GridRow[]): boolean {
    const { fields } = master;
    const nameAt = fields.findIndex((field) => field === 'name' || field === 'lastName');
    const flightCount = fields.filter((field) => field === 'flightIata').length;
    if (nameAt < 0 || flightCount === 0) return false;
    if (flightCount > 1 || fields.includes('sharing')) return true;
    const isOfItems = found.fields.some(
      (field, at) => (field === 'title' || field === 'type') && !fields[at],
    );
    const isHeadedName = found.fields[nameAt] !== 'people';
    const names = textsBelow(master, rows, nameAt).slice(0, 40);
    return (
      !isOfItems &&
      (fields.includes('hotel') || fields.includes('lastName') || (isHeadedName && isOfNames(names)))
    );
  }

  const { date, start, from, route } = PLAN_COLUMNS;
  const isClock: Test = (text) => /^\d\d?[:.h]\d\d|^\d{4}$/.test(text) && !!start.fits?.(text);
  const looks: Partial<Record<PlanColumn, Test>> = {
    date: date.fits,
    start: isClock,
    endDate: date.fits,
    end: isClock,
    type: (text) => Object.values(TYPE_NAMES).map(bareWord).includes(bareWord(text)),
    title: (text) =>
      /\p{L}{3}/u.test(text) &&
      !/^[A-Z]{3}$|^[A-Z\d]{6}$/.test(text) &&
      !route.fits?.(text) &&
      !namesPeople(text),
    flightIata: namesFlight,
    from: from.fits,
    to: from.fits,
    people: namesPeople,
    route: route.fits,
  };
  const columns = Object.entries(PLAN_COLUMNS).map(([field, column]) => [
    field,
    { ...column, looksLike: looks[field as PlanColumn] },
  ]);

  return {
    columns: Object.fromEntries(columns) as typeof PLAN_COLUMNS,
    needs: ITEM_LAYOUT.needs,
    reshape(found, rows) {
      const master = masterHeadings(found.index, rows, isOfNames);
      if (isMaster(master, found, rows)) return withTimesInFlights(master, rows);
      // Under "Name", the team's own are who goes, and no titles.
      const isOfPeople = (at: number): boolean =>
        !found.fields.includes('people') &&
        master.fields[at] === 'name' &&
        most(textsBelow(found, rows, at).slice(0, 40), (text) => !!findName(text).person);
      const plain = {
        ...found,
        fields: found.fields.map((field, at) =>
          isOfPeople(at) ? 'people' : field && field in PERSON_COLUMNS ? null : field,
        ),
      };
      return marksHeadings(plain, rows, isOfTeam) ?? withTimesInFlights(plain, rows);
    },
  };
}
