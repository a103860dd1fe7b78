import type { Entry } from './trip';

/** Offices type "5", "T5" or "North Terminal". */
function terminalText(terminal: string): string {
  return /^(\d+[a-z]?|[a-z])$/i.test(terminal) ? `Terminal ${terminal}` : terminal;
}

export function routeText({ from, to }: Entry): string {
  return from && to ? `${from} to ${to}` : from ? `From ${from}` : to ? `To ${to}` : '';
}

/** Where to be, in one line. */
export function whereText(entry: Entry): string {
  if (entry.type !== 'flight') return entry.location;
  return [entry.flightIata, routeText(entry), terminalText(entry.terminal), entry.location]
    .filter(Boolean)
    .join(' · ');
}
