import type { ImportRow, ImportSource } from '@crew-travel/contract/imports/sheets';
import { movesBetween, withLinksKept } from '@crew-travel/contract/plan/links';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { dateInWords, daysBetween, offsetLabel } from '@crew-travel/contract/time/time';
import { dotted } from '@crew-travel/contract/text/dotted';
import { previewRow } from '../../importer/preview';
import type { Joining } from './drop';

/** "Thu 1 Jul 21:35–17:40 +1" */
function clocksInWords({ start, end }: PlanItem): string {
  const day = start.wall.slice(0, 10);
  const later = end ? daysBetween(day, end.wall.slice(0, 10)) : 0;
  const landing = end ? `–${end.wall.slice(11)}${later ? ` ${later > 0 ? '+' : ''}${later}` : ''}` : '';
  return `${dateInWords(day)} ${start.wall.slice(11)}${landing}`;
}

/** With the offsets, so that equal clocks in different zones differ. */
export function timesInWords(item: PlanItem): string {
  const offsets = [item.start, item.end ?? item.start].map(({ at, zone }) => offsetLabel(at, zone));
  return `${clocksInWords(item)} (${[...new Set(offsets)].join(' to ')})`;
}

export function flightInWords({ flightIata, title, start }: PlanItem): string {
  return `${flightIata ?? title}, ${dateInWords(start.wall.slice(0, 10))} ${start.wall.slice(11)}`;
}

function ticketInWords(item: PlanItem | undefined, userId: string): string {
  const { seat, bookingRef } = item?.tickets.find((own) => own.userId === userId) ?? {};
  return dotted(seat && `seat ${seat}`, bookingRef);
}

/** `passNews` is by item and person. */
export function flightRow(
  { plan, nameOf }: Joining,
  item: PlanItem,
  sources: ImportSource[],
  passNews: Map<string, string>,
): ImportRow {
  const old = plan.items.find(({ id }) => id === item.id);
  const ofFlight = old
    ? [
        { field: 'Time', from: timesInWords(old), to: timesInWords(item) },
        { field: 'Flight', from: old.flightIata ?? '', to: item.flightIata ?? '' },
        { field: 'From', from: old.from ?? '', to: item.from ?? '' },
        { field: 'To', from: old.to ?? '', to: item.to ?? '' },
        { field: 'Terminal', from: old.terminal, to: item.terminal },
      ]
    : [];
  const ofPeople = item.assigneeIds.map((userId) => {
    const [was, now] = [ticketInWords(old, userId), ticketInWords(item, userId)];
    const joins = !old?.assigneeIds.includes(userId) && (old || !now) && 'added';
    const news = [joins, now !== was && now, passNews.get(`${item.id} ${userId}`)];
    return { field: nameOf(userId), from: now === was ? '' : was, to: dotted(...news) };
  });
  ofPeople.sort((a, b) => a.field.localeCompare(b.field));
  const changes = [...ofFlight, ...ofPeople].filter(({ from, to }) => from !== to);
  return previewRow(old ? (changes.length > 0 ? 'changed' : 'unchanged') : 'new', {
    when: clocksInWords(item),
    title: `${item.title} · ${item.flightIata}`,
    detail: `${countedPeople(item.assigneeIds.length)} aboard`,
    changes,
    sources,
  });
}

export function followerRows(before: Plan, edited: Plan): ImportRow[] {
  return movesBetween(edited.items, withLinksKept(before.items, edited).items).map(({ was, now }) =>
    previewRow('changed', {
      when: clocksInWords(now),
      title: now.title,
      detail: `Moves with ${edited.items.find(({ id }) => id === now.follows?.itemId)?.title}`,
      changes: [{ field: 'Time', from: clocksInWords(was), to: clocksInWords(now) }],
    }),
  );
}
