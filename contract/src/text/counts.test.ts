import { expect, test } from 'vitest';
import { counted, countedPeople, listInWords } from './counts';

test('only one is singular', () => {
  expect([0, 1, 2].map((count) => counted(count, 'bed'))).toEqual(['0 beds', '1 bed', '2 beds']);
  expect([1, 2].map(countedPeople)).toEqual(['1 person', '2 people']);
});

test.each([
  ['', ''],
  ['A', 'A'],
  ['AB', 'A and B'],
  ['ABC', 'A, B and C'],
  ['ABCDE', 'A, B, C and 2 more'],
])('the list %j reads %j', (names, words) => {
  expect(listInWords([...names], 3)).toBe(words);
});
