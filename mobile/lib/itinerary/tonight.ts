import type { CrewJourney } from '@crew-travel/contract/journey/journey';
import { canAttend } from '@crew-travel/contract/journey/nextUp';
import { clockAt, DAY_MS, toInstant } from '@crew-travel/contract/time/time';
import { airportByMs, dayAt } from '@crew-travel/contract/journey/steps';
import type { ItineraryItem, Stay } from '@crew-travel/contract/trip/trip';
import { staysFromTonight } from '../rooms/stayOrder';
import { clockText, hourText } from '../time/formats';
import { wakingDayAt } from './timeline';

const EVENING = { from: '18:00', until: '05:00' };

/** Breakfast is free text. Only one opening time or one span is taken from it, never one of several. */
const BREAKFAST_OPENS =
  /^(?:(?!til|\bends|\bto\b)\D)*(\d\d?:\d\d)(?:\s*(?:am)?\s*(?:[-–]|to|until)\s*\d\d?:\d\d)?(?![^]*\d:\d\d)/i;

export interface Tonight {
  /** "Room 0712", then "Breakfast 05:30" where that is known. */
  stay: string[];
  /** The first thing next morning: "Lobby call 06:10". */
  morning: { id: string; text: string; atMs: number } | null;
}

/** What to know before sleeping, by the hotel's own clock. Null by day, and with no bed tonight. */
export function tonightOf(
  stays: Stay[],
  { steps }: CrewJourney<ItineraryItem>,
  nowMs: number,
): Tonight | null {
  const stay = staysFromTonight(stays, nowMs).find(({ standing }) => standing === 'tonight')?.stay;
  if (!stay) return null;
  const clock = clockAt(toInstant(nowMs), stay.zone);
  if (clock >= EVENING.until && clock < EVENING.from) return null;

  const morningDay = dayAt(nowMs + DAY_MS / 2, stay.zone);
  const [morning = null] = steps
    .filter((step) => Math.abs(step.readyMs - nowMs) < 2 * DAY_MS && step.item.type !== 'hotel')
    .filter((step) => wakingDayAt(step.readyMs, stay.zone) === morningDay && canAttend(step, nowMs))
    .map((step) => ({ step, airportMs: airportByMs(step) }))
    .map(({ step: { item, readyMs }, airportMs }) => {
      const atMs = airportMs ?? readyMs;
      const what = airportMs === null ? item.title : 'Airport by';
      return { id: item.id, atMs, text: `${what} ${clockText(toInstant(atMs), item.startZone)}` };
    });
  if (morning && morning.atMs <= nowMs) return null;

  const breakfast = BREAKFAST_OPENS.exec(stay.breakfast)?.[1]?.padStart(5, '0');
  const room = stay.roomNumber ? `Room ${stay.roomNumber}` : stay.hotelName;
  return { stay: breakfast ? [room, `Breakfast ${hourText(breakfast)}`] : [room], morning };
}
