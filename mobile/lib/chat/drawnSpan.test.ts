import { openingSpan, rangeOf, spanAround } from './drawnSpan';

const SCREENFUL = 12 * 48;
const numbered = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, index) => ({ key: `row ${from + index}` }));

test('a thread opens with one screenful, which holds the row that it opens at', () => {
  const opened = (count: number, startIndex?: number) =>
    rangeOf(numbered(0, count), openingSpan(numbered(0, count), startIndex, SCREENFUL), SCREENFUL);
  expect(opened(500)).toEqual({ start: 488, end: 500 });
  expect(opened(500, 40)).toEqual({ start: 40, end: 52 });
  expect(opened(500, 498)).toEqual({ start: 488, end: 500 });
  const named = numbered(0, 500).map((row) => ({ ...row, leads: true }));
  expect(rangeOf(named, {}, SCREENFUL)).toEqual({ start: 492, end: 500 });
  expect(opened(3, 1)).toEqual({ start: 0, end: 3 });
});

test('at the end a new message is added, and of a burst only the last screenful is drawn', () => {
  const span = spanAround(numbered(0, 100), { start: 88, end: 100 }, { start: 90, end: 100 }, true);
  expect(rangeOf(numbered(0, 101), span, SCREENFUL)).toEqual({ start: 60, end: 101 });
  expect(rangeOf(numbered(0, 300), span, SCREENFUL)).toEqual({ start: 288, end: 300 });
});

test('further back, the same rows stay drawn through an older page and a burst, but not a fresh copy', () => {
  const span = spanAround(numbered(100, 200), { start: 0, end: 12 }, { start: 0, end: 10 }, false);
  expect(rangeOf(numbered(100, 200), span, SCREENFUL)).toEqual({ start: 0, end: 40 });
  expect(rangeOf(numbered(0, 400), span, SCREENFUL)).toEqual({ start: 100, end: 140 });
  expect(rangeOf(numbered(900, 950), span, SCREENFUL)).toEqual({ start: 38, end: 50 });
});

test('losing the last drawn row does not draw all the rest', () => {
  const span = { firstKey: 'row 10', lastKey: 'a deleted notice' };
  expect(rangeOf(numbered(0, 4000), span, SCREENFUL)).toEqual({ start: 10, end: 210 });
});

test('scrolling back to the start always has rows ahead, and never draws many', () => {
  const rows = numbered(0, 1000);
  let drawn = rangeOf(rows, {}, SCREENFUL);
  for (let top = 990; top >= 0; top -= 10) {
    drawn = rangeOf(rows, spanAround(rows, drawn, { start: top, end: top + 10 }, false), SCREENFUL);
    expect(drawn.start).toBeLessThanOrEqual(Math.max(0, top - 15));
    expect(drawn.end).toBeGreaterThanOrEqual(top + 10);
    expect(drawn.end - drawn.start).toBeLessThanOrEqual(140);
  }
});
