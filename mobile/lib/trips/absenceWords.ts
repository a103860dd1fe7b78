import type { Absence } from '@crew-travel/contract/journey/absences';
import { counted } from '@crew-travel/contract/text/counts';
import { daysBetween } from '@crew-travel/contract/time/time';
import { dateText } from '../time/formats';

export function awayText({ firstDate, lastDate }: Absence): string {
  return `Away ${dateText(firstDate)}${lastDate > firstDate ? ` to ${dateText(lastDate)}` : ''}`;
}

/** "today", "tomorrow" or "in 3 days" */
export function daysAheadText(today: string, date: string): string {
  const days = daysBetween(today, date);
  return days <= 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${counted(days, 'day')}`;
}
