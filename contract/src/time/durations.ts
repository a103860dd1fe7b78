import { MINUTE_MS } from './time';

/** "45 min", "2 h 15 min", "3 days 4 h". Never rounded up, so a countdown never promises time that is not there. */
export function durationInWords(ms: number): string {
  const minutes = Math.floor(ms / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days >= 7) return `${days} days`;
  if (days >= 2) return `${days} days${hours % 24 ? ` ${hours % 24} h` : ''}`;
  if (hours >= 1) return `${hours} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  return `${minutes} min`;
}
