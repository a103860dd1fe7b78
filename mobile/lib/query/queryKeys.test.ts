import type { Hint } from '@crew-travel/contract/common/hints';
import { isOutdatedBy, matchesFilter, queryKeys, type ReadKey } from './queryKeys';

const KEYS = {
  weekends: queryKeys.weekends,
  trip: queryKeys.trip('suzuka'),
  otherTrip: queryKeys.trip('monza'),
  plan: queryKeys.plan('suzuka'),
  otherPlan: queryKeys.plan('monza'),
  holders: queryKeys.holders('suzuka'),
  people: queryKeys.people,
  holdings: queryKeys.holdings('ilka'),
  pairings: queryKeys.pairings,
  thread: queryKeys.thread('suzuka'),
  unread: queryKeys.unread,
  ownExpenses: queryKeys.ownExpenses,
  approvedExpenses: queryKeys.expenses('approved'),
  file: queryKeys.file('/api/files/people-papers-chat'),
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
  [['weekends'], queryKeys.weekends],
  [['plan'], queryKeys.plan('suzuka')],
  [['ownExpenses', 'approvedExpenses'], queryKeys.expenses()],
  [['otherTrip', 'otherPlan'], queryKeys.allOfWeekend('monza')],
])('a write can refresh just %j', (names, filter) => {
  expect(namesWhere((key) => matchesFilter(key, filter))).toEqual(names);
});
