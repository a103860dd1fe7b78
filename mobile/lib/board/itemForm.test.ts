import { momentAt } from '@crew-travel/contract/plan/moments';
import type { ItemFields } from '@crew-travel/contract/plan/plan';
import { ITEM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import {
  formOf,
  readEdge,
  readItemForm,
  withAirport,
  withStartDate,
  withZone,
  type FormContext,
  type ItemForm,
} from './itemForm';

const MELBOURNE = 'Australia/Melbourne';
const inMelbourne: FormContext = {
  weekendZone: MELBOURNE,
  airportZones: { start: undefined, end: undefined },
};

function typed(start: string, end = ' ', fields: Partial<ItemForm> = {}): ItemForm {
  const edge = (text: string) => {
    const [date = '', time = ''] = text.split(' ');
    return { date, time, zone: null, instant: null };
  };
  return { ...formOf({ title: 'Item' }, start.slice(0, 10)), start: edge(start), end: edge(end), ...fields };
}

const flight: ItemFields = {
  ...ITEM_DEFAULTS,
  type: 'flight',
  title: 'Home',
  flightIata: 'BA246',
  from: 'GRU',
  to: 'LHR',
  start: momentAt('2027-11-09T01:50:00Z', { zone: 'America/Sao_Paulo', zoneSource: 'airport' }),
  end: momentAt('2027-11-09T13:05:00Z', { zone: 'Europe/London', zoneSource: 'airport' }),
  assigneeIds: ['a', 'b'],
  tickets: [{ userId: 'a', seat: '12A', bookingRef: '12E345' }],
};

test.each<[string, ItemFields]>([
  ['a flight', flight],
  ['a transfer that an import gave airports and a seat', { ...flight, type: 'transfer' }],
  [
    'the second 02:30 of the night, with seconds',
    {
      ...ITEM_DEFAULTS,
      type: 'callTime',
      title: 'Call',
      start: momentAt('2027-04-03T16:30:20Z', { zone: MELBOURNE, zoneSource: 'weekend' }),
    },
  ],
])('opening and saving %s changes nothing', (_, original) => {
  expect(readItemForm(formOf(original), { ...inMelbourne, original }).item).toEqual(original);
});

test('a flight over the date line takes its zones from its airports', () => {
  const form = typed('2027-04-12 17:00', ' 11:00', {
    type: 'flight',
    from: 'hnd',
    to: 'LAX',
    flightIata: 'nh-0106',
  });
  const { item } = readItemForm(form, {
    ...inMelbourne,
    airportZones: { start: 'Asia/Tokyo', end: 'America/Los_Angeles' },
  });
  expect(item).toMatchObject({
    flightIata: 'NH106',
    from: 'HND',
    start: { at: '2027-04-12T08:00:00.000Z' },
    end: { at: '2027-04-12T18:00:00.000Z' },
  });
});

test('an unknown airport is never read on the weekend’s clock', () => {
  const form = withAirport(formOf(flight), 'start', 'XQZ');
  expect(readItemForm(form, inMelbourne).errors).toHaveProperty('from');
  expect(readItemForm(withZone(form, 'start', 'America/Lima'), inMelbourne).item?.start.at).toBe(
    '2027-11-09T03:50:00.000Z',
  );
});

test('a time that happens twice is saved only once one is chosen', () => {
  const form = typed('2027-04-04 02:30');
  const { twice } = readEdge(form, 'start', inMelbourne);
  expect(twice).toEqual(['2027-04-03T15:30:00.000Z', '2027-04-03T16:30:00.000Z']);
  expect(readItemForm(form, inMelbourne).item).toBeUndefined();
  const chosen = { ...form, start: { ...form.start, instant: twice[1]! } };
  expect(readItemForm(chosen, inMelbourne).item?.start.at).toBe(twice[1]);
});

test('a time that does not exist is refused', () => {
  const { errors } = readItemForm(typed('2027-03-28 02:30'), {
    ...inMelbourne,
    weekendZone: 'Europe/Madrid',
  });
  expect(errors.startAt).toMatch(/clocks go forward/);
});

test('an end before the start is refused, not moved to the next day', () => {
  expect(readItemForm(typed('2027-04-02 10:00', ' 09:00'), inMelbourne).errors.endAt).toMatch(
    /before it starts/,
  );
});

test('an overnight end follows its start to another day', () => {
  const moved = withStartDate(withStartDate(formOf(flight), '10 N'), '2027-11-10');
  expect(readItemForm(moved, inMelbourne).item?.end?.wall).toBe('2027-11-11T13:05');
});

test('a transfer abroad ends in the zone in which it starts', () => {
  const form = withZone(typed('2027-03-29 17:00', ' 18:00', { type: 'transfer' }), 'start', 'Europe/London');
  expect(readItemForm(form, inMelbourne).item?.end?.at).toBe('2027-03-29T17:00:00.000Z');
});

test('a flight that becomes a call time leaves its flight details behind', () => {
  const { item } = readItemForm(
    { ...formOf(flight), type: 'callTime' },
    { ...inMelbourne, original: flight },
  );
  expect(item).toMatchObject({ flightIata: null, from: null, tickets: [], start: { zone: MELBOURNE } });
});

test('every fault is named by its field at once', () => {
  const { errors } = readItemForm(
    typed(' 25:00', ' ', { type: 'flight', title: ' ', flightIata: '1234' }),
    inMelbourne,
  );
  expect(Object.keys(errors).sort()).toEqual(['flightIata', 'startAt', 'startDate', 'title']);
});
