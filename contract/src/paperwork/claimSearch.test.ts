import { expect, test } from 'vitest';
import { searchClaims } from './claimSearch';
import type { Expense } from './expenses';

const names = new Map(
  Object.entries({
    ana: 'Ana Roca',
    dana: 'Dana Roca',
    vidal: 'Ana Roca Vidal',
    ben: 'Ben O’Tierney',
    tom: 'Tom Lowe',
    otherTom: 'Tom Lowe',
    zoe: 'Zoë Ferrán',
  }),
);
const claims = [
  ['ana', 'Japanese round', ''],
  ['ana', 'British round', ''],
  ['dana', 'Japanese round', 'Lunch with Ben O’Tierney, Zoë Ferrán and Tom Lowe'],
  ['vidal', 'Japanese round', ''],
  ['ben', 'Japanese round', 'Taxi with Ana Roca'],
  ['tom', 'British round', ''],
  ['otherTom', 'British round', ''],
].map(
  ([userId, weekendName, note]) =>
    ({ userId, weekendName, note, category: 'meals', amount: '10.00', currency: 'EUR' }) as Expense,
);

test.each([
  ['Ana Roca', ['ana', 'ana']],
  [' roca,  ANA ', ['ana', 'ana']],
  ['Ana Roca japanese', ['ana']],
  ['Ana Roca Vidal', ['vidal']],
  ['Ben OTierney', ['ben']],
  ['Zoe Ferran', []],
  ['Tom Lowe', ['tom', 'otherTom']],
  ['Taxi with Ana Roca', ['ben']],
])('a search for "%s" finds the claims of %j', (search, owners) => {
  expect(searchClaims(claims, search, names).found.map(({ userId }) => userId)).toEqual(owners);
});
