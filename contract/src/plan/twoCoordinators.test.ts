import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMoment } from './moments';
import { conflictInWords, operationDescriber } from './operationWords';
import { applyOperations, operationsFor, planOf } from './planOperations';
import { ITEM_DEFAULTS, ROOM_DEFAULTS, VEHICLE_DEFAULTS } from './planRecords';
import {
  canKeepMine,
  conflictsByRecord,
  draftAfterSettling,
  draftWithout,
  editsRestingOn,
} from './settleConflicts';

const at = (clock) => readMoment(`2027-07-02T${clock}`, { zone: 'Europe/London', zoneSource: 'weekend' }, '');
const NIGHTS = { checkIn: '2027-07-01', checkOut: '2027-07-05' };
const guests = (...userIds) => ({ occupants: userIds.map((userId) => ({ userId, ...NIGHTS })) });
const flight = (id) => ({
  ...ITEM_DEFAULTS,
  id,
  type: 'flight',
  title: id,
  start: at('06:00'),
  assigneeIds: ['Ana'],
});
const RECORDS = {
  item: [flight('Out'), flight('Home')],
  room: [{ ...ROOM_DEFAULTS, ...NIGHTS, ...guests('Ana'), id: 'twin', hotelId: 'inn', beds: 2 }],
  vehicle: [{ ...VEHICLE_DEFAULTS, id: 'car', name: 'Car 1', seats: 2, driverIds: ['Ana'] }],
};
const PLAN = planOf({ id: 'weekend', timezone: 'Europe/London' }, (kind) => RECORDS[kind] ?? []);

const applied = (plan, draft) =>
  applyOperations(
    plan,
    draft.flatMap((step) => step.operations),
  );
const inWords = (conflicts) => conflicts.flatMap((conflict) => conflictInWords(conflict, String));

/** Steps 0, 1 and so on, each of which edits the kind's first record or, with null, removes it. */
function drafted(kind, ...edits) {
  return edits.reduce((draft, fields, id) => {
    const [record] = applied(PLAN, draft).plan[`${kind}s`];
    return [
      ...draft,
      { id, operations: operationsFor(kind, record, fields ? { ...record, ...fields } : undefined) },
    ];
  }, []);
}

test.each([
  ['room', guests('Ana', 'Ben'), guests('Ana', 'Cy')],
  ['vehicle', { riderIds: ['Ben'] }, { riderIds: ['Cy'] }],
])('the last place in a %s, given twice, is a choice between two people', (kind, theirs, mine) => {
  const [live, draft] = [applied(PLAN, drafted(kind, theirs)).plan, drafted(kind, mine)];
  const { conflicts } = applied(live, draft);
  expect(inWords(conflicts)).toEqual([
    expect.stringMatching(/^Theirs.*Ben/),
    expect.stringMatching(/^Yours.*Cy/),
  ]);
  for (const [keep, kept] of Object.entries({ theirs, mine }))
    expect(applied(live, draftAfterSettling(draft, conflicts, keep))).toMatchObject({
      conflicts: [],
      plan: { [`${kind}s`]: [kept] },
    });
});

test('an edit of a deleted item names the item and what was typed', () => {
  const { conflicts } = applied(applied(PLAN, drafted('item', null)).plan, drafted('item', { note: 'Kit' }));
  expect([conflicts[0].label, ...inWords(conflicts)]).toEqual([
    'Out',
    'It has been removed.',
    'Yours. Note now Kit',
  ]);
});

test('taking out the first of two edits to one field is no conflict, and a seat keeps its passenger', () => {
  const tickets = [{ userId: 'Ben', seat: '2B', bookingRef: '' }];
  const first = { start: at('07:00'), terminal: '2', note: 'Kit', assigneeIds: ['Ana', 'Ben', 'Cy'] };
  const { plan, conflicts } = applied(
    PLAN,
    draftWithout(drafted('item', first, { terminal: '3', end: at('09:00'), tickets }), 0),
  );
  expect(conflicts).toEqual([]);
  expect(plan.items[0]).toMatchObject({
    start: at('06:00'),
    terminal: '3',
    note: '',
    assigneeIds: ['Ana', 'Ben'],
    tickets,
  });
});

test('taking out an addition lists the edits that go with it', () => {
  const added = flight('Spare');
  const draft = [
    { id: 'add', operations: operationsFor('item', undefined, added) },
    { id: 'edit', operations: operationsFor('item', added, { ...added, note: 'Kit' }) },
  ];
  expect(editsRestingOn(draft, 'add').map(operationDescriber(PLAN, String))).toMatchObject([
    { label: 'Spare', lines: ['Note now Kit'] },
  ]);
});

/** Each gives a record's new fields, with a value that nobody else types. */
const EDITS = {
  note: (_item, serial) => ({ note: `<${serial}>` }),
  time: (_item, serial) => ({ start: at(`12:${serial}`) }),
  putOn: (item, serial) => ({ assigneeIds: [...item.assigneeIds, `<${serial}>`] }),
  takeOff: (item, _serial, userId) => ({ assigneeIds: item.assigneeIds.filter((id) => id !== userId) }),
  ...Object.fromEntries(
    ['seat', 'bookingRef'].map((detail) => [
      detail,
      (item, serial, userId) => ({
        assigneeIds: [...item.assigneeIds, userId],
        tickets: [
          ...item.tickets,
          { userId, ...item.tickets.find((own) => own.userId === userId), [detail]: `<${serial}>` },
        ],
      }),
    ]),
  ),
  bed: (room, serial) => guests(...room.occupants.slice(-1).map(({ userId }) => userId), `<${serial}>`),
  vacate: () => guests(),
  remove: () => null,
};
const typedIn = (value) => new Set(JSON.stringify(value).match(/<\d+>|12:[1-5]\d/g));

/** Two coordinators at one plan. `dropped` holds each value that someone saw go: on their screen, or in a question. */
function office() {
  const state = { live: PLAN, typed: new Set(), dropped: new Set(), questions: 0 };
  const desks = [0, 1].map(() => ({ draft: [], opened: PLAN }));
  const seenToGo = (before, after) => {
    const left = typedIn(after);
    for (const value of typedIn(before)) if (!left.has(value)) state.dropped.add(value);
  };

  function settle(draft, choices) {
    for (let asked = 0; ; asked++) {
      const [card] = conflictsByRecord(applied(state.live, draft).conflicts);
      if (!card) return draft;
      expect(asked).toBeLessThan(12);
      const keep = card.every(canKeepMine) && choices[asked % choices.length] ? 'mine' : 'theirs';
      seenToGo(
        inWords(card).filter((line) => line.startsWith(keep === 'mine' ? 'Theirs' : 'Yours')),
        null,
      );
      draft = draftAfterSettling(draft, card, keep);
      state.questions++;
    }
  }
  const publish = (draft, choices) => (state.live = applied(state.live, settle(draft, choices)).plan);

  function act({ who, action, edit, index, userId, choices }, serial) {
    const desk = desks[who];
    const stepFrom = (plan) => {
      const kind = ['bed', 'vacate'].includes(edit) ? 'room' : 'item';
      const record = plan[`${kind}s`].at(-(index % 2));
      const fields = record && EDITS[edit](record, serial + 10, userId);
      const step = {
        id: serial,
        operations: operationsFor(kind, record, fields ? { ...record, ...fields } : undefined),
      };
      const next = applied(plan, [step]).plan;
      seenToGo(plan, next);
      for (const value of typedIn(next)) state.typed.add(value);
      return step;
    };
    if (action === 'look') desk.opened = state.live;
    if (action === 'live') desk.opened = publish([stepFrom(desk.opened)], choices);
    if (action === 'draft') desk.draft.push(stepFrom(applied(state.live, desk.draft).plan));
    if (action === 'settle') desk.draft = settle(desk.draft, choices);
    if (action === 'publish') publish(desk.draft.splice(0), choices);
    const step = desk.draft[index % desk.draft.length];
    if (action === 'takeOut' && step) {
      for (const { before, after } of step.operations) seenToGo(after, before);
      desk.draft = draftWithout(desk.draft, step.id);
    }
  }
  return { state, act };
}

test('whatever two coordinators edit, draft and choose, each typed value stands or was listed where it was dropped', () => {
  const move = fc.record({
    who: fc.nat(1),
    action: fc.constantFrom(
      'draft',
      'draft',
      'draft',
      'live',
      'live',
      'look',
      'settle',
      'takeOut',
      'publish',
    ),
    edit: fc.constantFrom(...Object.keys(EDITS), 'seat', 'note', 'bed'),
    index: fc.nat(5),
    userId: fc.constantFrom('Ana', 'Ben'),
    choices: fc.array(fc.boolean(), { minLength: 1, maxLength: 3 }),
  });
  let questions = 0;
  const property = fc.property(fc.array(move, { maxLength: 30, size: 'max' }), move, (moves, last) => {
    const { state, act } = office();
    [...moves, ...[0, 1].map((who) => ({ ...last, who, action: 'publish' }))].forEach(act);
    const standing = typedIn(state.live);
    expect([...state.typed].filter((value) => !standing.has(value) && !state.dropped.has(value))).toEqual([]);
    questions += state.questions;
  });
  fc.assert(property, { seed: 18, numRuns: 600 });
  expect(questions).toBeGreaterThan(300);
});
