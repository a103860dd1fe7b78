import { passedFlight } from '@crew-travel/contract/paperwork/passes';
import { listInWords } from '@crew-travel/contract/text/counts';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { barcodeOf, isWithdrawn, type DocumentRow } from '../../../documents/standing';
import { distinct } from '../reading/reading';
import { askAbout, leaveOut } from './asking';
import type { Entry, Filing, Joining } from './drop';
import { setTicket, type Boarding } from './joinFlights';
import type { SettledStay } from './joinStays';

const issueOf = ({ leg }: Boarding): string | null => leg.entry.pass?.issuedOn ?? null;

function bringsPage(joining: Joining, { leg, ticket }: Boarding): boolean {
  const { pass, origin, number } = leg.entry;
  if (!pass?.preview) return !!pass?.hasPage;
  const answer = askAbout(joining, { ...leg, key: `${number}` }, 'picture', {
    message: `${joining.nameOf(ticket.userId)} gets the barcode. Give this picture too, if it shows nobody else’s pass?`,
    source: { origin, text: '', image: pass.preview },
    choices: [
      ['barcode', 'Barcode only'],
      ['picture', 'Give the picture too'],
    ],
    safely: 'barcode',
  });
  return answer === 'picture';
}

/** Of one person's passes for one flight, the one to file: none that adds nothing, and none older than another. */
function newestPass(joining: Joining, dropped: Boarding[], held: DocumentRow[]): Boarding | undefined {
  const latest =
    distinct([...dropped.map(issueOf), ...held.map(({ issuedOn }) => issuedOn)])
      .sort()
      .at(-1) ?? '';
  const current = held.at(-1);
  const lacksPage = !!current && !barcodeOf(current)?.hasPage;
  const adding = new Map<string | null, Boarding>();
  for (const boarding of dropped) {
    const { fingerprint } = boarding.leg.entry;
    const had = held.findLast((row) => row.fingerprint === fingerprint);
    if (had && !(had === current && lacksPage)) continue;
    if ((!had && !adding.has(fingerprint)) || bringsPage(joining, boarding))
      adding.set(fingerprint, boarding);
  }
  const fresh = [...adding.values()].filter((boarding) => {
    const { leg, ticket } = boarding;
    const isOlder = (issueOf(boarding) ?? latest) < latest;
    if (isOlder) leaveOut(joining, leg, `${joining.nameOf(ticket.userId)} has a newer pass`);
    return !isOlder;
  });
  const [first, second] = fresh;
  if (!first || !second) return first;
  const answer = askAbout(joining, first.leg, `newest ${first.itemId} ${first.ticket.userId}`, {
    message: `${joining.nameOf(first.ticket.userId)} has ${fresh.length} passes for ${first.leg.title}. Which is the newest?`,
    choices: fresh.map(({ leg, ticket }) => [
      leg.key,
      `Seat ${ticket.seat || 'not given'} (${leg.entry.origin})`,
    ]),
  });
  return fresh.find(({ leg }) => leg.key === answer);
}

/** Also sets each pass's seat. `news` says what each person gets, by item and person. */
export function filePasses(
  joining: Joining,
  boardings: Boarding[],
): { filings: Filing[]; news: Map<string, string> } {
  const [dropped, stored] = [new Map<string, Boarding[]>(), new Map<string, DocumentRow[]>()];
  for (const boarding of boardings.filter(({ leg }) => leg.entry.pass))
    appendTo(dropped, `${boarding.itemId} ${boarding.ticket.userId}`, boarding);
  for (const row of joining.documents)
    if (row.category === 'boardingPass' && !isWithdrawn(row, joining.items))
      appendTo(stored, `${row.itemId} ${row.userId}`, row);

  const news = new Map<string, string>();
  const filings = [...dropped].flatMap(([place, own]): Filing[] => {
    const newest = newestPass(joining, own, stored.get(place) ?? []);
    const item = joining.items.get(newest?.itemId ?? '');
    if (!newest || !item) return [];
    const { entry, segment, title } = newest.leg;
    const { userId, seat, bookingRef } = newest.ticket;
    if (seat) setTicket(joining, item.id, userId, { seat });
    const hasPage = bringsPage(joining, newest);
    news.set(place, `${stored.has(place) ? 'newer pass' : 'pass'}${hasPage ? '' : ' (barcode only)'}`);
    if (stored.has(place))
      joining.losses.tell({
        message: `${joining.nameOf(userId)}’s earlier pass for ${title}`,
        detail: `Replaced by ${entry.origin}`,
      });
    return [
      {
        number: entry.number,
        fingerprint: entry.fingerprint,
        userId,
        category: 'boardingPass',
        title: `${title} ${segment.from} to ${segment.to}`,
        bookingRef: bookingRef || null,
        itemId: item.id,
        flight: JSON.stringify(passedFlight(item)),
        issuedOn: issueOf(newest),
        hasPage,
      },
    ];
  });
  return { filings, news };
}

/** A confirmation goes to the one person whom it names, once something in it has joined the plan. */
export function fileConfirmations(joining: Joining, boardings: Boarding[], stays: SettledStay[]): Filing[] {
  const parts = new Map<
    Entry,
    { userId: string; title: string; reference: string | null; itemId?: string }[]
  >();
  for (const { leg, ticket, itemId } of boardings)
    appendTo(parts, leg.entry, {
      userId: ticket.userId,
      title: leg.title,
      reference: ticket.bookingRef,
      itemId,
    });
  for (const { entry, userIds, title, read } of stays)
    for (const userId of userIds) appendTo(parts, entry, { userId, title, reference: read.reference });

  const held = new Set(joining.documents.map(({ userId, fingerprint }) => `${userId} ${fingerprint}`));
  return [...parts].flatMap(([{ number, fingerprint, pass, segments }, own]): Filing[] => {
    const [userId, another] = distinct(own.map((part) => part.userId));
    if (pass || !fingerprint || !userId || another || held.has(`${userId} ${fingerprint}`)) return [];
    held.add(`${userId} ${fingerprint}`);
    const flights = own.flatMap(({ itemId = '' }) => joining.items.get(itemId) ?? []);
    return [
      {
        number,
        fingerprint,
        userId,
        category: segments.length > 0 ? 'booking' : 'confirmation',
        title: listInWords(distinct(own.map(({ title }) => title)), 4).slice(0, 200),
        bookingRef: own[0]?.reference?.slice(0, 40) || null,
        itemId: null,
        flight: JSON.stringify(flights.map((item) => ({ id: item.id, ...passedFlight(item) }))),
        issuedOn: null,
      },
    ];
  });
}
