import { listInWords } from '@crew-travel/contract/text/counts';
import { printOf, type Prints } from '../importer/merge';
import { isOnASheet, listedIn } from './itemMemory';
import type { ItemSheet } from './itemSheet';
import { idsIn, ticketsIn, type ItemValues, type TicketField } from './itemValues';
import type { ItemWording } from './itemWords';
import type { ItemRow } from './readRows';

const NAMES_SHOWN = 6;

/** A row beside the item that it stands for. */
export interface Pairing {
  read: ItemRow;
  id: string;
  old: ItemValues;
  base: Prints | undefined;
  /** The row says all there is to say of the item. Otherwise it can only add to it. */
  isWhole: boolean;
}

/** Whether the office has ticked that this person comes off. */
export function offerToTakeOff(
  userId: string,
  id: string,
  old: ItemValues,
  { losses }: ItemSheet,
  wording: ItemWording,
): boolean {
  const { when, title } = wording.describe(old);
  const held = (field: TicketField, label: string): string[] =>
    ticketsIn(old[field]).flatMap(([owner, text]) => (owner === userId ? `${label} ${text}` : []));
  return losses.offer(`off ${id} ${userId}`, {
    message: `Take ${wording.nameOf(userId)} off ${title}`,
    detail: [when, ...held('seat', 'Seat'), ...held('bookingRef', 'Reference')].join(' · '),
  });
}

/** Settles who is on an item, person by person. `named` is whom the row is taken to mean. */
export function mergePeople(
  { read, id, old, base, isWhole }: Pairing,
  sheet: ItemSheet,
  wording: ItemWording,
): { people: string[]; named: Set<string>; learnt: Prints } {
  const { questions, losses, speaksFor } = sheet;
  const { when, title } = wording.describe(old);
  const namesOf = (ids: string[]): string => listInWords(ids.map(wording.nameOf).sort(), NAMES_SHOWN);
  const aboard = new Set(idsIn(old.people));
  const listed = new Set(listedIn(base, read.said.people ?? '', old.people));
  const [dropped, added] = [new Set(idsIn(base?.$dropped ?? '')), new Set(idsIn(base?.['+people'] ?? ''))];

  /** A group in an unchanged cell means those who were in it then. */
  function whomItNames(): string {
    const said = read.said.people ?? '';
    const part = [isWhole ? '' : '+', ''].find((prefix) => base?.[`${prefix}$who`] === read.marks.$who);
    // Version 0.2 did not keep the cell, so only the office knows whether it or its group has changed.
    const isUnknown =
      isWhole &&
      !!base?.people &&
      base.$listed === undefined &&
      base.people !== printOf(said) &&
      read.terms.join(' ') !== said;
    const before = isUnknown ? old.people : (part !== undefined && base?.[`${part}$listed`]) || said;
    if (before === said) return said;
    const answer = questions.ask({
      key: isUnknown ? 'regrouped or retyped' : 'regrouped',
      message: `A group that this sheet names${isUnknown ? ', or the cell that names it,' : ''} has changed since the sheet was last imported.`,
      choices: [
        ['app', 'Leave everyone where they are'],
        ['sheet', 'Use the groups as they are now'],
      ],
      safely: isUnknown ? undefined : 'app',
    });
    return answer === 'sheet' ? said : before;
  }
  const named = new Set(idsIn(whomItNames()));

  const absent = [...named].filter((userId) => !aboard.has(userId));
  const takenOffInApp = absent.filter((userId) => listed.has(userId) || added.has(userId));
  const arePutBack =
    takenOffInApp.length > 0 &&
    questions.ask({
      key: `taken off ${id}`,
      topic: 'kept',
      place: read.row.place('people'),
      message: `${namesOf(takenOffInApp)} came off ${title} in the app, and the sheet has not caught up.`,
      choices: [
        ['app', 'Keep them off'],
        ['sheet', 'Put them back'],
      ],
      safely: 'app',
    }) === 'sheet';
  for (const userId of absent) if (arePutBack || !takenOffInApp.includes(userId)) aboard.add(userId);

  const isSpokenFor = (userId: string): boolean =>
    base?.$form === speaksFor?.form && !!speaksFor?.userIds.has(userId);
  const isDropped = (userId: string): boolean =>
    listed.has(userId) || dropped.has(userId) || !isOnASheet(base)
      ? isWhole || isSpokenFor(userId)
      : added.has(userId) && isSpokenFor(userId);
  const unnamed = [...aboard].filter((userId) => !named.has(userId) && isDropped(userId));
  const isFlight = old.type === 'flight' || old.flightIata !== '';
  const leaving = unnamed.filter((userId) => !isFlight && listed.has(userId));
  if (leaving.length > 0) {
    losses.tell({
      message: `${namesOf(leaving)} ${leaving.length > 1 ? 'come' : 'comes'} off ${title}`,
      detail: when,
    });
  }
  for (const userId of unnamed) {
    if (leaving.includes(userId) || offerToTakeOff(userId, id, old, sheet, wording)) aboard.delete(userId);
  }

  const off = new Set(unnamed.filter((userId) => !aboard.has(userId)));
  const list = (ids: Iterable<string>): string =>
    [...new Set(ids)]
      .filter((userId) => !off.has(userId))
      .sort()
      .join(' ');
  const learnt = isWhole
    ? { $listed: list(named), $dropped: list(unnamed), '+people': list(added) }
    : {
        $listed: list(listed),
        '+people': list([...added, ...named]),
        '+$who': read.marks.$who,
        '+$listed': list(named),
      };
  return { people: [...aboard].sort(), named, learnt };
}
