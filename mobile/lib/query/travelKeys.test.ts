import type { Hint } from '@crew-travel/contract/common/hints';
import { isOutdatedBy, matchesFilter, travelKeys, type ReadKey } from './travelKeys';

const KEYS = {
  weekends: travelKeys.weekends,
  trip: travelKeys.trip('suzuka'),
  otherTrip: travelKeys.trip('monza'),
  plan: travelKeys.plan('suzuka'),
  otherPlan: travelKeys.plan('monza'),
  holders: travelKeys.holders('suzuka'),
  people: travelKeys.people,
  holdings: travelKeys.holdings('ilka'),
  pairings: travelKeys.pairings,
  thread: travelKeys.thread('suzuka'),
  unread: travelKeys.unread,
  ownExpenses: travelKeys.ownExpenses,
  approvedExpenses: travelKeys.expenses('approved'),
  file: travelKeys.file('/api/files/people-papers-chat'),
};

const namesWhere = (matches: (key: ReadKey) => boolean) =>
  Object.entries(KEYS).flatMap(([name, key]) => (matches(key) ? [name] : []));

test.each([
  ['trip', 'suzuka', ['weekends', 'trip', 'thread']],
  ['trip', undefined, ['weekends', 'trip', 'otherTrip', 'thread']],
  ['office', 'suzuka', ['weekends', 'plan', 'holders', 'holdings', 'pairings']],
  ['receipts', 'suzuka', ['holders']],
  ['people', undefined, ['holders', 'people', 'holdings', 'pairings']],
  ['chat', 'monza', ['unread']],
  ['expenses', undefined, ['ownExpenses', 'approvedExpenses']],
  ['from a newer server', undefined, []],
])('the hint %j about %s outdates %j', (topic, weekendId, names) => {
  expect(namesWhere((key) => isOutdatedBy(key, { topic, weekendId } as Hint))).toEqual(names);
});

test.each([
  [['weekends'], travelKeys.weekends],
  [['plan'], travelKeys.plan('suzuka')],
  [['ownExpenses', 'approvedExpenses'], travelKeys.expenses()],
  [['otherTrip', 'otherPlan'], travelKeys.allOfWeekend('monza')],
])('a write can refresh just %j', (names, filter) => {
  expect(namesWhere((key) => matchesFilter(key, filter))).toEqual(names);
});
