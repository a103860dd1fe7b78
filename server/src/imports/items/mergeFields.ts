import { printOf, sheetWins, type Prints, type Values } from '../importer/merge';
import { quoted } from '../importer/questions';
import type { ItemSheet } from './itemSheet';
import { idsIn, TICKET_FIELDS, ticketsIn, ticketsValue, type ItemField, type ItemValues } from './itemValues';
import { flightTitle, labelOf, type ItemWording } from './itemWords';
import { mergePeople, type Pairing } from './mergePeople';

/** What an item becomes by its row, and what to remember of the row. */
export function mergeFields(
  pairing: Pairing,
  said: Values<ItemField>,
  sheet: ItemSheet,
  wording: ItemWording,
): { values: ItemValues; learnt: Prints } {
  const { read, id, old, base, isWhole } = pairing;
  const values = { ...old };
  const learnt: Prints = {};

  function settle(field: ItemField, app: string, inSheet: string, userId?: string): string {
    const key = userId ? `${field} ${userId}` : field;
    // Version 0.2 kept one fingerprint for everyone's seats.
    const asOne =
      userId && [old[field], said[field] ?? ''].findIndex((all) => printOf(all) === base?.[field]);
    const byWhole =
      base?.[key] ?? (typeof asOne === 'number' ? [app, inSheet].map(printOf)[asOne] : undefined);
    if (!inSheet && (!isWhole || byWhole === undefined)) return app;
    const byPart = base?.[`+${key}`];
    const isAfterPart = isWhole
      ? byPart === printOf(app) && byWhole !== printOf(inSheet)
      : byPart === printOf(app) || byPart === printOf(inSheet);
    learnt[isWhole ? key : `+${key}`] = printOf(inSheet);
    const words = (text: string): string => (userId ? text : wording.words(field, text));
    const wins = sheetWins(
      { base: isAfterPart ? byPart : byWhole, app, sheet: inSheet },
      sheet.questions,
      () => ({
        key: `differs ${id} ${key}`,
        place: read.row.place(field),
        subject: `${quoted(old.title)}: ${labelOf(field)}${userId ? ` (${wording.nameOf(userId)})` : ''}`,
        inApp: words(app),
        inSheet: words(inSheet),
      }),
    );
    if (wins && userId && !inSheet) {
      sheet.losses.tell({
        message: `${wording.nameOf(userId)} loses ${field === 'seat' ? 'seat' : 'reference'} ${app}`,
        detail: wording.describe(old).title,
      });
    }
    return wins ? inSheet : app;
  }

  const { people, seat: _seat, bookingRef: _bookingRef, ...plain } = said;
  for (const [field, text] of Object.entries(plain) as [ItemField, string][])
    values[field] = settle(field, old[field], text);
  if (said.title === undefined && old.title === flightTitle(old)) values.title = flightTitle(values);

  const merged = people === undefined ? undefined : mergePeople(pairing, sheet, wording);
  const aboard = merged?.people ?? idsIn(old.people);
  values.people = aboard.join(' ');
  for (const field of TICKET_FIELDS) {
    const [inApp, inSheet] = [new Map(ticketsIn(old[field])), new Map(ticketsIn(said[field] ?? ''))];
    const ticketOf = (userId: string): string => {
      const isSpokenOf = field in said && (merged?.named.has(userId) ?? inSheet.has(userId));
      const own = inApp.get(userId) ?? '';
      if (!old.people.includes(userId)) {
        learnt[`${field} ${userId}`] = printOf(inSheet.get(userId) ?? '');
        return inSheet.get(userId) ?? '';
      }
      // Someone who has left a group that the row names is not in its cell of references.
      const isRegrouped = !inSheet.has(userId) && !people?.includes(userId);
      return isSpokenOf && !isRegrouped ? settle(field, own, inSheet.get(userId) ?? '', userId) : own;
    };
    values[field] = ticketsValue(aboard.map((userId) => [userId, ticketOf(userId)]));
  }
  return { values, learnt: { ...learnt, ...merged?.learnt } };
}
