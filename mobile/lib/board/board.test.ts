import { readMoment } from '@crew-travel/contract/plan/moments';
import type { Person } from '@crew-travel/contract/people/people';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { applyOperations } from '@crew-travel/contract/plan/planOperations';
import { ITEM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { peopleDescriber } from '../office/peopleWords';
import { planAfterEdit } from '../office/planWrites';
import { gridRows, itemsShown, NO_FILTER, rowsByDay } from './boardRows';
import { deleting, draftKeeping, moving, repeating } from './bulkEdits';

const ZONE = 'Australia/Melbourne';

function item(id: string, wall: string, assigneeIds: string[] = [], zone = ZONE): PlanItem {
  const start = readMoment(wall, { zone, zoneSource: 'weekend' }, 'startAt');
  return { ...ITEM_DEFAULTS, id, type: 'callTime', title: id, start, assigneeIds };
}

function planOf(...items: PlanItem[]): Plan {
  const dates = { startDate: '2027-04-02', endDate: '2027-04-04' };
  const weekend = {
    id: 'w',
    teamId: 't',
    name: 'GP',
    venue: '',
    timezone: ZONE,
    dutyPhone: '',
    minRestHours: 8,
    ...dates,
  };
  return { weekend, items, hotels: [], rooms: [], vehicles: [], members: [] };
}

const people = ['Ana', 'Ben', 'Cy', 'Dee', 'Eli', 'Zoë', 'Gus', 'Hal', 'Ida'].map((name, index): Person => ({
  id: name,
  displayName: name,
  email: '',
  role: 'crew',
  phone: '',
  groups: [index < 5 ? 'Mechanics' : 'Engineers'],
  representedUserIds: [],
  state: 'active',
  inviteExpiresAt: null,
  deletionRequestedAt: null,
}));

test.each([
  ['Ana Ben Cy Dee Eli Zoë Gus Hal Ida', 'Everyone'],
  ['Ana Ben Cy Dee Eli Zoë', 'Mechanics, Zoë'],
  ['Ana Ben Cy Dee Zoë', 'Mechanics except Eli; Zoë'],
  ['Ben Ana Zoë Gus', 'Ana, Ben, Gus and 1 more'],
])('%s are described as "%s"', (ids, words) => {
  expect(peopleDescriber(people)(ids.split(' '))).toBe(words);
});

test('a heading begins whenever the day changes, even backwards', () => {
  const items = [
    item('LA', '2027-04-12T18:00', [], 'America/Los_Angeles'),
    item('Tokyo', '2027-04-13T00:30', [], 'Asia/Tokyo'),
  ];
  const rows = rowsByDay(itemsShown(items, people, NO_FILTER));
  expect(rows.map((row) => ('day' in row ? row.day : row.key))).toEqual([
    '2027-04-13',
    'Tokyo',
    '2027-04-12',
    'LA',
  ]);
});

test('a search finds items by their people and groups, without accents', () => {
  const items = [item('Lobby', '2027-04-02T07:00', ['Zoë']), item('Garage', '2027-04-02T08:00', ['Ana'])];
  const found = (search: string) => itemsShown(items, people, { ...NO_FILTER, search }).map(({ id }) => id);
  expect([found('zoe'), found('mech'), found('lob')]).toEqual([['Lobby'], ['Garage'], ['Lobby']]);
});

test('the grid finds who in the party has nothing', () => {
  const plan = { ...planOf(item('Lobby', '2027-04-02T07:00', ['Zoë'])), members: [{ id: 'Ben' }] };
  expect(gridRows(plan, people, { ...NO_FILTER, gapsOnly: true }).map(({ person }) => person.id)).toEqual([
    'Ben',
  ]);
});

test('a repeat keeps the clock over a clock change, and repeating again adds nothing', () => {
  const call = item('Call', '2027-04-03T07:00');
  const repeat = (plan: Plan) =>
    repeating([call], ['2027-04-03', '2027-04-04'], plan.items, () => 'copy').operations;
  const { plan } = applyOperations(planOf(call), repeat(planOf(call)));
  expect(plan.items.map(({ start }) => start.at)).toEqual([
    '2027-04-02T20:00:00.000Z',
    '2027-04-03T21:00:00.000Z',
  ]);
  expect(repeat(plan)).toEqual([]);
});

test('an item for the whole party is said so, whoever stays at home', () => {
  const party = ['Ana', 'Ben', 'Cy', 'Zoë', 'Gus'];
  const describe = peopleDescriber(people, new Set(party));
  expect(describe(party)).toBe('Travel party');
  expect(describe(['Ana', 'Ben', 'Cy', 'Dee', 'Eli'])).toBe('Mechanics');
});

test('the board is searched by booking reference', () => {
  const booked = {
    ...item('out', '2027-04-02T08:00', ['Ana']),
    tickets: [{ userId: 'Ana', seat: '', bookingRef: 'K7Q20M' }],
  };
  expect(
    itemsShown([booked, item('call', '2027-04-02T09:00')], people, { ...NO_FILTER, search: 'k7q2' }),
  ).toEqual([booked]);
});

test('restoring a deleted item keeps the draft’s earlier edit of it', () => {
  const live = planOf(item('call', '2027-04-02T08:00'));
  const move = { id: 'move', ...moving(live.items, 30) };
  const moved = applyOperations(live, move.operations).plan;
  expect(draftKeeping([move, { id: 'delete', ...deleting(moved.items) }], 'call')).toEqual([move]);
});

test('a saved edit shows once, whether or not the server’s own answer came first', () => {
  const plan = planOf(item('call', '2027-04-02T08:00'));
  const { operations } = repeating(plan.items, ['2027-04-03'], plan.items, () => 'copy');
  const step = { id: 'step', summary: '', operations: [...moving(plan.items, 30).operations, ...operations] };
  const read = { plan, draft: [], flightStatusByItem: {} };
  const entry = {
    id: 'step',
    number: 1,
    summary: '',
    authorId: 'Ana',
    createdAt: '',
    affectedCount: 0,
    undone: false,
  };

  const live = planAfterEdit(read, { went: 'live', step, entry });
  expect(live.plan.items.map(({ start }) => start.wall)).toEqual(['2027-04-02T08:30', '2027-04-03T08:00']);
  expect(planAfterEdit(live, { went: 'live', step, entry })).toEqual(live);
  const drafted = planAfterEdit(read, { went: 'draft', step });
  expect(planAfterEdit(drafted, { went: 'draft', step })).toEqual({ ...read, draft: [step] });
});

describe('linked items', () => {
  const practice = item('practice', '2027-04-02T10:00');
  const garage = {
    ...item('garage', '2027-04-02T09:15'),
    follows: { itemId: 'practice', edge: 'start', minutes: -45 },
  };
  const plan = planOf(practice, garage);

  test('a repeated follower follows its anchor’s copy, or else nothing', () => {
    const links = (items) =>
      repeating(items, ['2027-04-03'], plan.items, (key) => key).operations.map(({ after }) => after.follows);
    expect(links([garage, practice])).toEqual([{ ...garage.follows, itemId: 'practice 2027-04-03' }, null]);
    expect(links([garage])).toEqual([null]);
  });

  test('taking back a draft’s deletion of an anchor links its followers again', () => {
    const step = { id: 'step', ...deleting([practice]) };
    const { draft } = planAfterEdit({ plan, draft: [], flightStatusByItem: {} }, { went: 'draft', step });
    expect(draft[0].operations).toHaveLength(2);
    expect(draftKeeping(draft, 'practice')).toEqual([]);
  });
});
