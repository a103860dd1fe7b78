import { bareWord } from '../importer/columns';
import { printOf, printsOf, type Prints, type Values } from '../importer/merge';
import { idsIn, TICKET_FIELDS, ticketsIn, type ItemField, type ItemValues } from './itemValues';

// What is remembered of an item, besides a fingerprint of each field and of each person's seat and reference:
//   the marks below    what its row is recognised by
//   $sheet, $form      which of the office's sheets it is on, and that sheet's headings
//   $listed            the people whom that sheet lists
//   $dropped           those whom it no longer lists, and who have not been taken off
//   "+" and any key    what a part of the plan, such as a late booking, has said since

/** For an item made in the app, to which a part of the plan has added. */
export const ON_NO_SHEET = 'none';

export function isOnASheet(base: Prints | undefined): boolean {
  return base !== undefined && base.$sheet !== ON_NO_SHEET;
}

/** What tells one item from another, from its kind and day down to its details. */
export function marksOf(values: Values<ItemField>): Prints {
  const { type = '', flightIata, title = '', start = '', people = '', location = '', note = '' } = values;
  const what = flightIata || bareWord(title) || title;
  return printsOf({
    $type: type,
    $what: what,
    $day: start.slice(0, 10),
    $name: `${what} ${start.slice(0, 10)}`,
    $time: start.slice(11, 16),
    $who: people,
    $rest: `${location} ${note}`,
  });
}

/** As if a sheet had said exactly this. */
export function memoryOf(values: ItemValues): Prints {
  const tickets = TICKET_FIELDS.flatMap((field) =>
    ticketsIn(values[field]).map(([userId, text]) => [`${field} ${userId}`, text] as const),
  );
  return { ...printsOf({ ...values, ...Object.fromEntries(tickets) }), $listed: values.people };
}

/** Version 0.2 kept only a fingerprint of the list, which either of two `guesses` may fit. */
export function listedIn(base: Prints | undefined, ...guesses: string[]): string[] {
  return idsIn(base?.$listed ?? guesses.find((people) => printOf(people) === base?.people) ?? '');
}
