import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changeInWords, differencesIn } from '../trip/changeWords';
import { changesByPerson } from '../trip/entryChanges';
import { plainWording } from './differences';
import { readMoment } from './moments';
import { conflictInWords, operationDescriber } from './operationWords';
import { applyOperations, operationsFor, planOf, reverseOperations } from './planOperations';
import { ITEM_DEFAULTS, ROOM_DEFAULTS, withPeopleInOrder } from './planRecords';
import { draftAfterSettling } from './settleConflicts';

const at = (wall, zone = 'Europe/London') =>
  readMoment(`2027-07-${wall}`, { zone, zoneSource: 'airport' }, '');
const ticket = (userId, seat, bookingRef = '') => ({ userId, seat, bookingRef });
const nights = (from, to) => ({ checkIn: `2027-07-0${from}`, checkOut: `2027-07-0${to}` });

const SEEN = {
  item: {
    ...ITEM_DEFAULTS,
    ...{ id: 'out', type: 'flight', title: 'Out', from: 'LHR', start: at('02T21:30'), end: at('02T22:50') },
    ...{ assigneeIds: ['Ana', 'Ben'], tickets: [ticket('Ana', '1A')] },
  },
  room: { ...ROOM_DEFAULTS, ...nights(3, 5), id: 'twin', hotelId: 'inn', beds: 2 },
};
const PLAN = planOf({ id: 'weekend', timezone: 'Europe/London' }, (kind) => (SEEN[kind] ? [SEEN[kind]] : []));
const edit = (fields, kind = 'item', from = SEEN[kind]) => operationsFor(kind, from, { ...from, ...fields });

/** Their edit is live, and mine are drafted one after another from the plan as it was before. */
function race(theirs, mine, kind = 'item') {
  const live = applyOperations(PLAN, edit(theirs, kind)).plan;
  const operations = [mine]
    .flat()
    .flatMap((fields, step, all) => edit(fields, kind, Object.assign({}, SEEN[kind], ...all.slice(0, step))));
  const { conflicts } = applyOperations(live, operations);
  const keeping = (keep) => {
    const draft = draftAfterSettling([{ operations }], conflicts, keep);
    const published = applyOperations(live, draft[0]?.operations ?? []);
    expect(published.conflicts).toEqual([]);
    return published.plan[`${kind}s`][0];
  };
  return {
    asked: conflicts.flatMap((one) => conflictInWords(one, String)),
    mine: keeping('mine'),
    theirs: keeping('theirs'),
  };
}

describe('two edits of one record', () => {
  test('both stand when they are to different people, or to a seat and a reference', () => {
    const { asked, mine } = race(
      { assigneeIds: ['Ana', 'Cy'], tickets: [ticket('Ana', '1A', 'K7Q'), ticket('Cy', '3C')] },
      { assigneeIds: ['Ana', 'Ben', 'Dee'], tickets: [ticket('Ana', '9F'), ticket('Dee', '4D')] },
    );
    expect(asked).toEqual([]);
    expect(mine.assigneeIds).toEqual(['Ana', 'Cy', 'Dee']);
    expect(mine.tickets).toEqual([ticket('Ana', '9F', 'K7Q'), ticket('Cy', '3C'), ticket('Dee', '4D')]);
  });

  test('clash over one seat, and the rest stands whichever is kept', () => {
    const ben = ticket('Ben', '2B');
    expect(
      race({ tickets: [ticket('Ana', '5C')] }, { note: 'Kit', tickets: [ticket('Ana', '9F', 'K7Q'), ben] }),
    ).toMatchObject({
      asked: ['Theirs. Ana’s seat now 5C, was 1A', 'Yours. Ana’s seat now 9F, was 1A'],
      theirs: { note: 'Kit', tickets: [ticket('Ana', '5C', 'K7Q'), ben] },
      mine: { note: 'Kit', tickets: [ticket('Ana', '9F', 'K7Q'), ben] },
    });
  });

  test('clash when one seats someone whom the other takes off, in either order', () => {
    const off = { assigneeIds: ['Ana'], tickets: [ticket('Ana', '1A')] };
    const seated = { assigneeIds: ['Ana', 'Ben'], tickets: [ticket('Ana', '1A'), ticket('Ben', '2B')] };
    expect(race(off, seated)).toMatchObject({
      asked: ['Theirs. People taken off: Ben', 'Yours. Ben’s seat now 2B'],
      theirs: off,
      mine: seated,
    });
    expect(race(seated, off)).toMatchObject({ theirs: seated, mine: off });
  });

  test('keep an airport beside the other’s time, unless its clocks differ', () => {
    const theirs = { start: at('02T21:00') };
    expect(race(theirs, { from: 'LGW', start: at('02T20:00') }).theirs).toMatchObject({
      ...theirs,
      from: 'LGW',
    });
    const paris = { from: 'CDG', start: at('02T21:30', 'Europe/Paris') };
    const { asked, ...kept } = race(theirs, paris);
    expect(asked[1]).toContain('Departure airport now CDG, was LHR');
    expect(kept).toMatchObject({ theirs: { ...theirs, from: 'LHR' }, mine: paris });
    expect(race(paris, theirs).mine).toMatchObject({ ...theirs, from: 'LHR' });
  });

  test('clash when together they would end an item before it starts', () => {
    expect(race({ end: at('02T22:00') }, { start: at('02T22:30') })).toMatchObject({
      theirs: { start: SEEN.item.start, end: at('02T22:00') },
      mine: { start: at('02T22:30'), end: SEEN.item.end },
    });
  });

  test('are settled in one go when a draft has changed the record twice', () => {
    const steps = [
      { terminal: '2', note: 'Kit' },
      { terminal: '3', note: 'Team kit' },
    ];
    const { asked, ...kept } = race({ terminal: '5' }, steps);
    expect(asked.join()).not.toContain('Note');
    expect(kept).toMatchObject({ theirs: { terminal: '5', note: 'Team kit' }, mine: steps[1] });
  });

  test('put two guests in a room, held for the nights of both', () => {
    const guest = (userId, own) => ({ ...own, occupants: [{ userId, ...own }] });
    const [ana, ben] = [guest('Ana', nights(1, 6)), guest('Ben', nights(2, 7))];
    expect(race(ana, ben, 'room')).toMatchObject({
      asked: [],
      mine: { ...nights(1, 7), occupants: [...ana.occupants, ...ben.occupants] },
    });
  });

  test('leave each typed seat and reference standing, or list it in the choice that drops it', () => {
    const passenger = fc.constantFrom('off', 'same', 'seat', 'bookingRef');
    const editBy = (author) =>
      fc.record({ Ana: passenger, Ben: passenger, Cy: passenger }).map((fates) => {
        const on = Object.entries(fates).filter(([, fate]) => fate !== 'off');
        const tickets = on.map(([id, fate]) => ({
          ...ticket(id, id === 'Ana' ? '1A' : ''),
          [fate]: `${author}-${id}`,
        }));
        return withPeopleInOrder({ assigneeIds: on.map(([id]) => id), tickets });
      });
    const property = fc.property(editBy('their'), editBy('my'), (theirs, mine) => {
      const { asked, ...kept } = race(theirs, mine);
      for (const typed of JSON.stringify([theirs, mine]).match(/(their|my)-\w+/g) ?? []) {
        const [own, other] = typed.startsWith('my') ? [kept.mine, kept.theirs] : [kept.theirs, kept.mine];
        expect(JSON.stringify(own)).toContain(typed);
        expect(JSON.stringify(other).includes(typed)).toBe(!asked.join().includes(typed));
      }
    });
    fc.assert(property, { seed: 12, numRuns: 500 });
  });
});

test('an undo takes off only the person whom the change put on', () => {
  const first = edit({ assigneeIds: ['Ana', 'Ben', 'Cy'] });
  const operations = [...first, ...edit({ assigneeIds: ['Ana', 'Ben', 'Dee'] }), ...reverseOperations(first)];
  expect(applyOperations(PLAN, operations)).toMatchObject({
    conflicts: [],
    plan: { items: [{ assigneeIds: ['Ana', 'Ben', 'Dee'] }] },
  });
});

test('an operation that names only the people takes their tickets off with them', () => {
  const operation = {
    kind: 'item',
    id: 'out',
    before: { assigneeIds: ['Ana', 'Ben'] },
    after: { assigneeIds: ['Ben'] },
  };
  expect(applyOperations(PLAN, [operation])).toMatchObject({
    conflicts: [],
    plan: { items: [{ assigneeIds: ['Ben'], tickets: [] }] },
  });
});

test('an operation stored before a field existed adds a whole record, and removes it unless that field was filled', () => {
  const { id, terminal: _later, ...stored } = SEEN.item;
  const added = [{ kind: 'item', id, before: null, after: stored }];
  const removed = reverseOperations(added);
  expect(applyOperations(PLAN, [...removed, ...added])).toEqual({ plan: PLAN, conflicts: [] });
  expect(applyOperations(PLAN, [...edit({ terminal: '5' }), ...removed]).conflicts).toMatchObject([
    { current: { terminal: '5' } },
  ]);
});

test('a retimed flight tells of its landing in the push, the notice and the history', () => {
  const operations = edit({
    start: at('02T22:00'),
    end: at('03T06:30'),
    tickets: [ticket('Ana', '1A', 'K7Q')],
  });
  const [change] = changesByPerson(PLAN, applyOperations(PLAN, operations).plan).get('Ana');
  const landing = { label: 'Landing', now: 'Sat 3 Jul 06:30 (UTC+1)', was: 'Fri 2 Jul 22:50 (UTC+1)' };
  const [leaves, lands] = [
    'now 22:00, was 21:30 (Fri 2 Jul, UTC+1)',
    `now ${landing.now}, was ${landing.was}`,
  ];

  expect(changeInWords(change, String)).toBe(`Out ${leaves}; landing ${lands}; new booking reference`);
  expect(differencesIn(change, plainWording(String))).toMatchObject([
    { now: '22:00' },
    landing,
    { now: 'K7Q' },
  ]);
  expect(operationDescriber(PLAN, String)(operations[0]).lines).toEqual([
    `Time ${leaves}`,
    `Landing ${lands}`,
    'Ana’s reference now K7Q',
  ]);
});
