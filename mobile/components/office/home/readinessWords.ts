import type { WeekendReadiness } from '@crew-travel/contract/checks/attention';
import { counted } from '@crew-travel/contract/text/counts';
import type { Status } from '@/components/core';

/** The gravest thing that stands between a weekend and being ready. */
export function readinessChip({ items, party, confirmed, problems, broken }: WeekendReadiness): Status {
  if (broken > 0) return { label: counted(broken, 'broken journey'), tone: 'red' };
  if (items === 0 || party === 0)
    return { label: items === 0 ? 'No plan yet' : 'Nobody on it', tone: 'neutral' };
  if (problems > 0) return { label: counted(problems, 'problem'), tone: 'amber' };
  return confirmed < party
    ? { label: `${party - confirmed} to confirm`, tone: 'neutral' }
    : { label: 'Ready', tone: 'green' };
}

export function readinessLine({ party, withBed, confirmed }: WeekendReadiness): string {
  return party > 0 ? `${party} travelling · ${withBed} with a bed · ${confirmed} confirmed` : '';
}
