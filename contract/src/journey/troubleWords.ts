import { listInWords } from '../text/counts';
import { durationInWords } from '../time/durations';
import { clockAt, toInstant } from '../time/time';
import { endOf, endZoneOf, type Step } from './steps';

export const flightName = ({ item }: Step): string => item.flightIata ?? item.title;

/** "1 h 5 min to connect", or "10 min to connect, was 1 h 5 min". Empty where there is none to time. */
export function connectionInWords({ connection }: Step): string {
  if (!connection?.wait) return '';
  const { ms, plannedMs } = connection.wait;
  const [now, was] = [ms, plannedMs].map((wait) => (wait > 0 ? durationInWords(wait) : 'No time'));
  return `${now} to connect${now === was || plannedMs <= 0 ? '' : `, was ${was}`}`;
}

/** A few words for a chip, said to the traveller. Empty where nothing is broken, or the flight's status says it. */
export function troubleInWords({ trouble, connection, meets, replacedBy }: Step, clock = clockAt): string {
  if (replacedBy) return `Replaced by ${flightName(replacedBy)}`;
  switch (trouble?.kind) {
    case 'missed':
      return (connection?.wait?.ms ?? 0) > 0 ? 'Connection likely missed' : 'Connection missed';
    case 'atRisk':
      return 'Connection at risk';
    case 'doubled':
      return `Also booked on ${flightName(trouble.cause)}`;
    case 'elsewhere':
      return `${flightName(trouble.cause)} lands elsewhere`;
    case 'beforeArrival': {
      const landing = clock(toInstant(endOf(trouble.cause)), endZoneOf(trouble.cause));
      return meets ? `Affected: you land at ${landing}` : 'Before you arrive';
    }
    case 'afterDeparture':
      return 'After you leave';
    case 'stranded':
      return `Affected: flight ${trouble.cause.trouble?.kind}`;
    default:
      return '';
  }
}

/** What one flight's news breaks for the person, as sentences for a push. */
export function knockOnInWords(steps: Step[], flightId: string): string {
  const hit = steps.filter(({ trouble, replacedBy }) => trouble?.cause?.item.id === flightId && !replacedBy);
  const onward = hit.filter((step) => connectionInWords(step) !== '');
  const others = hit.filter((step) => !onward.includes(step)).map(({ item }) => item.title);
  return [
    ...onward.map((step) => `${flightName(step)}: ${connectionInWords(step).toLowerCase()}.`),
    ...(others.length > 0 ? [`This affects ${listInWords(others, 3)}.`] : []),
  ].join(' ');
}
