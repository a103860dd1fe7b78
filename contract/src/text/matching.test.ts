import { expect, test } from 'vitest';
import { foldText, matchesSearch } from './matching';

test.each([
  ['O’Tierney', "o'tierney"],
  ['D´Angelo', "d'angelo"],
  ['Spa–Francorchamps', 'spa-francorchamps'],
  ['\u202aSøren\u00a0Müller\u202c', 'soren muller'],
  ['Nürburg\u00adring', 'nurburgring'],
])('%j folds to %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test.each(["O'Tierney", 'O’Tierney', 'Oʼtierney', 'otierney'])(
  '%j finds the name however it was typed',
  (search) => {
    expect(matchesSearch('Niamh O’Tierney', search)).toBe(true);
    expect(matchesSearch("Niamh O'Tierney", search)).toBe(true);
    expect(matchesSearch('Niamh Tierney', search)).toBe(false);
  },
);
