import { expect, test } from 'vitest';
import { isSamePerson, nameMatcher, shortNameMatcher } from './names';

const team = [
  ...['Jörg Müller', 'Tom Berg', 'Zoë María Ferrán', 'Ilka Varga', 'Imre Varga', 'Piet van der Meer'],
  ...["Niamh O'Shea", 'Alexandra Featherstone', 'Jean-Pierre Roux', 'Daniel Holt', 'Bob Lane'],
  ...['Christian Papadakisz', 'Christiane Papadakisz', 'Maria Garcia'],
].map((displayName) => ({ displayName }));
const match = nameMatcher(team);
const called = shortNameMatcher(team);
const names = (people) => people.map(({ displayName }) => displayName);

test.each([
  ['MUELLER/JOERG PETERMR', 'Jörg Müller'],
  ['MULLER/JORGMR', 'Jörg Müller'],
  ['Mr Jörg P. Müller', 'Jörg Müller'],
  ['FERRAN/ZOE MS', 'Zoë María Ferrán'],
  ['FERRAN/ZOEMARIAMS', 'Zoë María Ferrán'],
  ['VANDERMEER/PIET MR', 'Piet van der Meer'],
  ['O SHEA/NIAMH MISS', "Niamh O'Shea"],
  ['FEATHERSTONE/ALEXAND', 'Alexandra Featherstone'],
  ['ROUX/JEANPIERRE', 'Jean-Pierre Roux'],
])('%s is %s', (typed, name) => {
  expect(match(typed).person?.displayName).toBe(name);
  expect(isSamePerson(typed, name)).toBe(true);
});

test.each([
  ['BERG/THOMAS MR', 'Tom Berg'],
  ['LANE/ROBERT JOHNMR', 'Bob Lane'],
  ['HOLT/DANIELA', 'Daniel Holt'],
  ['Jean-Luc Roux', 'Jean-Pierre Roux'],
  ['GARCIA LOPEZ/MARIA', 'Maria Garcia'],
  ['Ilka Vagra', 'Ilka Varga'],
  ['BERG/TOM JR', 'Tom Berg'],
])('%s is only suggested as %s', (typed, name) => {
  const { person, likely } = match(typed);
  expect([person, likely[0].displayName]).toEqual([null, name]);
});

test.each(['Ilka and Imre Varga', 'Ilka & Imre Varga', 'Ilka Varga, Nia Holt', 'PAPADAKISZ/CHRISTIAN'])(
  '%s is no one person',
  (typed) => expect(match(typed).person).toBeNull(),
);

test('a first name, a surname or initials give everyone whom they fit', () => {
  expect(names(called('Ilka'))).toEqual(['Ilka Varga']);
  expect(names(called('Mueller'))).toEqual(['Jörg Müller']);
  expect(names(called('Z.F.'))).toEqual(['Zoë María Ferrán']);
  expect(names(called('Tom B'))).toEqual(['Tom Berg']);
  expect(names(called('IV'))).toEqual(['Ilka Varga', 'Imre Varga']);
  expect(called('Dan')).toEqual([]);
});
