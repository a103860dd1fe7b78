import { weekendsAhead } from './weekendsAhead';

test('two empty weekends do not hide the one with a flight', () => {
  const weekends = [0, 2, 1, 0, 3, 2].map((revision, index) => {
    const date = `2027-0${index + 3}-10`;
    return { id: index, revision, emptied: index === 1, inParty: true, startDate: date, endDate: date };
  });
  expect(weekendsAhead(weekends, Date.parse('2027-02-01')).map(({ id }) => id)).toEqual([0, 1, 2, 4]);
});
