import { scrollToShow } from './refusals';

const span = (top, bottom) => ({ top, bottom });

test.each([
  ['in view', [span(200, 290)], 0],
  ['half behind the footer', [span(460, 550)], 60],
  ['above, with another below', [span(700, 790), span(40, 130)], -70],
  ['taller than the room', [span(0, 800)], 310],
])('a refused form scrolls to a field that is %s', (_where, fields, by) => {
  expect(scrollToShow(fields, span(100, 500), 10)).toBe(by);
});
