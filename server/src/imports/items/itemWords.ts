import { TYPE_NAMES, type ItemType } from '@crew-travel/contract/plan/itemFields';
import { dateInWords } from '@crew-travel/contract/time/time';
import { idsIn, ticketsIn, type ItemField } from './itemValues';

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
