import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { Person } from '@crew-travel/contract/people/people';
import { namesOf } from '@crew-travel/contract/plan/fields';
import { TYPE_NAMES, type ItemType } from '@crew-travel/contract/plan/itemFields';
import { listInWords } from '@crew-travel/contract/text/counts';
import { dateInWords } from '@crew-travel/contract/time/time';
import { idsIn, ticketsIn, type ItemField, type ItemValues } from './itemValues';
import { ITEM_LAYOUT } from './layout';

const NAMES_SHOWN = 4;

export const labelOf = (field: ItemField): string => ITEM_LAYOUT.columns[field].label;

export function flightTitle({ from, to, flightIata }: Partial<ItemValues>): string {
  return from && to ? `${from} to ${to}` : `Flight ${flightIata}`;
}

export function clockWords(time: string): string {
  return time.slice(11, 16) + (time.length > 16 ? ` UTC${time.slice(16)}` : '');
}

/** A field as people read it, in a preview or an exported cell. */
export function fieldWords(field: ItemField, value: string, nameOf: (userId: string) => string): string {
  if (!value) return '';
  if (field === 'type') return TYPE_NAMES[value as ItemType];
  if (field === 'start' || field === 'end') return `${dateInWords(value.slice(0, 10))} ${clockWords(value)}`;
  if (field === 'people') return idsIn(value).map(nameOf).filter(Boolean).sort().join('; ');
  if (field !== 'seat' && field !== 'bookingRef') return value;
  return ticketsIn(value)
    .map(([userId, text]) => `${nameOf(userId)}: ${text}`)
    .sort()
    .join('; ');
}

/** How a preview speaks of items. */
export interface ItemWording {
  nameOf: (userId: string) => string;
  words: (field: ItemField, value: string) => string;
  describe: (values: ItemValues) => Pick<ImportRow, 'when' | 'title' | 'detail'>;
  changesBetween: (old: ItemValues, next: ItemValues) => ImportRow['changes'];
}

export function itemWording(team: Person[]): ItemWording {
  const names = new Map(team.map(({ id, displayName }) => [id, displayName]));
  const nameOf = (userId: string): string => names.get(userId) ?? FORMER_MEMBER;
  const words: ItemWording['words'] = (field, value) => fieldWords(field, value, nameOf);

  function changeOf(field: ItemField, was: string, now: string): ImportRow['changes'] {
    const [from, to] = [words(field, was), words(field, now)];
    if (field === 'seat' || field === 'bookingRef') {
      const onlyIn = (a: string, b: string): string =>
        a
          .split('; ')
          .filter((entry) => !b.split('; ').includes(entry))
          .join('; ');
      return [{ field: labelOf(field), from: onlyIn(from, to), to: onlyIn(to, from) }];
    }
    if (field !== 'people') return [{ field: labelOf(field), from, to }];
    const onlyIn = (a: string, b: string): string =>
      words(
        field,
        idsIn(a)
          .filter((id) => !b.includes(id))
          .join(' '),
      );
    const moves = [
      { field: 'Taken off', from: onlyIn(was, now), to: '' },
      { field: 'Added', from: '', to: onlyIn(now, was) },
    ];
    return moves.filter((move) => move.from || move.to);
  }

  return {
    nameOf,
    words,
    describe: ({ start, title, flightIata, people }) => ({
      when: words('start', start),
      title: flightIata && !title.includes(flightIata) ? `${title} · ${flightIata}` : title,
      detail: listInWords(idsIn(people).map(nameOf).sort(), NAMES_SHOWN) || 'Nobody: the office only',
    }),
    changesBetween: (old, next) =>
      namesOf(next).flatMap((field) =>
        old[field] === next[field] ? [] : changeOf(field, old[field], next[field]),
      ),
  };
}
