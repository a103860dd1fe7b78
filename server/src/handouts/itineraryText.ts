import { dateInWords } from '@crew-travel/contract/time/time';
import { dotted } from '@crew-travel/contract/text/dotted';
import { dutyInWords, stampInWords, type Edition } from './edition';
import type { Itinerary } from './itinerary';
import { said, type Line } from './lines';

function lineAsText({ clock, clockNotes, title, flag, facts, aside }: Line): string {
  const notes = clockNotes.length > 0 && `(${clockNotes.join(', ')})`;
  const details = said(flag.toUpperCase(), ...facts, dotted(...aside));
  return [said(clock, notes, title).join(' '), ...details].join('\n').replaceAll('\n', '\n   ');
}

/** To paste into a message. */
export function itineraryText(edition: Edition, name: string, { days, cars }: Itinerary): string {
  return [
    [`${name}: ${edition.weekend.name}`, ...cars].join('\n'),
    ...days.map(({ date, lines }) => [dateInWords(date).toUpperCase(), ...lines.map(lineAsText)].join('\n')),
    said(
      days.length > 0 ? 'All times are local.' : 'Nothing is planned.',
      dutyInWords(edition),
      stampInWords(edition),
    ).join('\n'),
  ].join('\n\n');
}
