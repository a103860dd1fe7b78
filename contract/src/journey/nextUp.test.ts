import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { FlightStatus } from '../flights/flightStatus';
import { nextUp, type Timed } from './nextUp';
import { MINUTE_MS, toInstant } from '../time/time';

const at = (clock: string, day = 21) => `2027-07-${day}T${clock}:00.000Z`;

function item(name: string, type: Timed['type'], dueAt: string, endAt: string | null = null) {
  return { name, type, dueAt, endAt, flightStatus: null as FlightStatus | null };
}

function withStatus(flight: ReturnType<typeof item>, status: Partial<FlightStatus>) {
  const unknown = { departureEstimated: null, departureGate: null, arrivalEstimated: null, fetchedAt: null };
  const base = { flightIata: 'BA868', date: '2027-07-21', status: 'delayed', setByOffice: true } as const;
  return { ...flight, flightStatus: { ...base, ...unknown, ...status } };
}

function seenAt(items: ReturnType<typeof item>[], instant: string) {
  const found = nextUp(items, Date.parse(instant));
  return found && { now: found.now?.name, next: found.next?.name, lead: found.lead.name };
}

const flight = item('flight', 'flight', at('13:30'), at('16:00'));
const van = item('van', 'transfer', at('16:40'), at('17:20'));

describe('next up', () => {
  test('is the next start, in whatever order the items come', () => {
    expect(seenAt([van, flight], at('09:00'))).toEqual({ next: 'flight', lead: 'flight' });
  });

  test('an item with no end stays 15 minutes', () => {
    const call = item('call', 'callTime', at('06:40'));
    expect(seenAt([call], at('06:54'))).toEqual({ now: 'call', lead: 'call' });
    expect(seenAt([call], at('06:55'))).toBeNull();
  });

  test('what has just begun leads, and then gives way to the next start', () => {
    expect(seenAt([flight, van], at('13:35'))).toEqual({ now: 'flight', next: 'van', lead: 'flight' });
    expect(seenAt([flight, van], at('15:00'))).toEqual({ now: 'flight', next: 'van', lead: 'van' });
  });

  test('an all-day item hides neither the briefing inside it nor its start', () => {
    const items = [
      item('garage', 'other', at('07:00'), at('19:00')),
      item('briefing', 'callTime', at('10:00')),
    ];
    expect(seenAt(items, at('09:00'))).toEqual({ now: 'garage', next: 'briefing', lead: 'briefing' });
    expect(seenAt(items, at('10:05'))).toEqual({ now: 'briefing', lead: 'briefing' });
    expect(seenAt(items, at('10:20'))).toEqual({ now: 'garage', lead: 'garage' });
  });

  test('the flight home leads over a weekend that is a week away', () => {
    const later = item('later', 'flight', at('08:00', 29));
    expect(seenAt([flight, later], at('15:00'))).toEqual({ now: 'flight', next: 'later', lead: 'flight' });
    expect(seenAt([flight, later], at('16:00'))).toEqual({ next: 'later', lead: 'later' });
  });

  test('a stay is not under way for three nights', () => {
    const stay = item('stay', 'hotel', at('13:00'), at('09:00', 25));
    expect(seenAt([stay], at('13:10'))?.now).toBe('stay');
    expect(seenAt([stay], at('20:00'))).toBeNull();
  });

  test('a check-out does not hide the van that leaves at the same minute', () => {
    const items = [item('check-out', 'hotel', van.dueAt), van];
    expect(seenAt(items, at('16:00'))?.lead).toBe('van');
    expect(seenAt(items, at('16:45'))?.lead).toBe('van');
  });

  test('a delayed flight leads until it has left, and stays until it lands', () => {
    const late = withStatus(flight, { departureEstimated: at('16:30') });
    const checkIn = item('check-in', 'hotel', at('17:20'));
    expect(seenAt([late, van], at('16:20'))).toEqual({ now: 'flight', next: 'van', lead: 'flight' });
    expect(seenAt([late, van, checkIn], at('17:25'))?.now).toBe('flight');
    expect(seenAt([late], at('19:00'))).toBeNull();
  });

  test('a cancelled flight is not passed over for the van that would have met it', () => {
    expect(seenAt([withStatus(flight, { status: 'cancelled' }), van], at('15:00'))?.lead).toBe('flight');
  });

  test('the earliest start still to come is never hidden', () => {
    const minute = fc.integer({ min: 0, max: 3000 });
    const anyItem = fc
      .tuple(fc.constantFrom('flight', 'transfer', 'hotel', 'callTime', 'other'), minute, fc.option(minute))
      .map(([type, start, length]) =>
        item(
          '',
          type,
          toInstant(start * MINUTE_MS),
          length === null ? null : toInstant((start + length) * MINUTE_MS),
        ),
      );
    fc.assert(
      fc.property(fc.array(anyItem, { maxLength: 12 }), minute, (items, now) => {
        const coming = items.map(({ dueAt }) => dueAt).filter((dueAt) => dueAt > toInstant(now * MINUTE_MS));
        expect(nextUp(items, now * MINUTE_MS)?.next?.dueAt).toBe(coming.sort()[0]);
      }),
      { seed: 7 },
    );
  });
});
