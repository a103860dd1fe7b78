import { expect, test } from 'vitest';
import { findMentions, withoutMentionsOf } from './mentions';

const people = Object.entries({
  zoe: 'Zoë Ferrán',
  ilka: 'Ilka Varga',
  sam1: 'Sam Reed',
  sam2: 'Sam Reed',
  jean: 'Jean Roux',
  li: '李 明',
}).map(([id, displayName]) => ({ id, displayName }));
const roster = { people, groups: ['Mechanics', 'Car 7', 'Car 77'] };

const found = (body: string) =>
  findMentions(body, roster).map(({ at, length, userIds, group }) => [
    body.slice(at, at + length),
    group ?? userIds.join(),
  ]);

test.each([
  ['@Zoë Ferrán, gate 4', [['@Zoë Ferrán', 'zoe']]],
  [
    'ask @zoe ferran or (@ILKA)',
    [
      ['@zoe ferran', 'zoe'],
      ['@ILKA', 'ilka'],
    ],
  ],
  ['@Zoe\u0308 Ferra\u0301n!', [['@Zoe\u0308 Ferra\u0301n', 'zoe']]],
  ["🏁 @Ilka's bag", [['@Ilka', 'ilka']]],
  [
    '@car 77 and @Car 7.',
    [
      ['@car 77', 'Car 77'],
      ['@Car 7', 'Car 7'],
    ],
  ],
  ['@Sam Reed', [['@Sam Reed', 'sam1,sam2']]],
  ['@李 明 hello', [['@李 明', 'li']]],
  ['@Sam, @Jean-Luc, @Ilkay, meet @ 6, team@ilka.example, example.com/@zoe', []],
])('%s', (body, mentions) => expect(found(body)).toEqual(mentions));

test('taking out one name keeps the other mentions in place', () => {
  const body = '@zoe tell @Mechanics, @Sam Reed and @Zoë Ferrán';
  const erased = withoutMentionsOf('zoe', body, findMentions(body, roster));
  expect(erased.body).toBe('@Former member tell @Mechanics, @Sam Reed and @Former member');
  expect(erased.mentions).toEqual(findMentions(erased.body, roster));
});

test('the first 50 mentions of a message count', () => {
  expect(found('@Ilka '.repeat(51))).toHaveLength(50);
});
