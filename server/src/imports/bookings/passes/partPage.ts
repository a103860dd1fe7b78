import { around, type Box, type Pixels } from './pictures';

/** What is known to be one pass's: its barcodes, and where the page has text, the words that only it would print. */
export interface Holding {
  barcodes: Box[];
  words: Box[];
}

const AXES = [
  { near: 'top', far: 'bottom' },
  { near: 'left', far: 'right' },
] as const;
type Axis = (typeof AXES)[number];

const EDGE_CONTRAST = 32;
/** A cut may cross a frame or two, but no writing. */
const MAX_EDGES_ON_A_CUT = 8;

/** For each row (or column) of the area, how often it turns from light to dark. */
function edgeCounts({ data, width }: Pixels, area: Box, axis: Axis): Uint32Array {
  const isRows = axis.near === 'top';
  const counts = new Uint32Array(area[axis.far]);
  const stride = isRows ? 4 : 4 * width;
  for (let y = area.top + 2; y < area.bottom; y++) {
    for (let x = area.left + 2; x < area.right; x++) {
      const green = 4 * (y * width + x) + 1;
      const last = data[green - stride] ?? 0;
      if (last - (data[green] ?? 0) <= EDGE_CONTRAST) continue;
      const line = isRows ? y : x;
      if ((data[green - 2 * stride] ?? 0) - last <= EDGE_CONTRAST) counts[line] = (counts[line] ?? 0) + 1;
    }
  }
  return counts;
}

const barcodesOf = (holdings: Holding[]): Box => around(holdings.flatMap(({ barcodes }) => barcodes));
const allOf = (holdings: Holding[]): Box =>
  around(holdings.flatMap(({ barcodes, words }) => [...barcodes, ...words]));

/** The blank line at which the first passes end and the others begin, if that can be told. */
function cutBetween(
  counts: Uint32Array,
  area: Box,
  { near, far }: Axis,
  first: Holding[],
  others: Holding[],
): number | null {
  const [from, to] = [Math.ceil(allOf(first)[far]), Math.floor(allOf(others)[near])];
  if (from >= to) return null;
  const blank = counts.subarray(from, to).reduce((least, count) => Math.min(least, count));
  if (blank > MAX_EDGES_ON_A_CUT) return null;
  const isInked = (line: number): boolean => (counts[line] ?? 0) > blank;
  const gaps: { start: number; end: number }[] = [];
  for (let line = from; line < to; line++) {
    const last = gaps.at(-1);
    if (isInked(line)) continue;
    if (last?.end === line) last.end++;
    else gaps.push({ start: line, end: line + 1 });
  }

  // Passes of one design repeat, so the next starts as far ahead of its barcode as the first does.
  const firstInk = counts.findIndex((_, line) => line >= area[near] && isInked(line));
  const lastInk = counts.findLastIndex((_, line) => isInked(line));
  const nextStart = firstInk + barcodesOf(others)[near] - barcodesOf(first)[near];
  const firstEnd = lastInk - (barcodesOf(others)[far] - barcodesOf(first)[far]);
  const slack = 4 + (area[far] - area[near]) / 100;
  const [widest] = [...gaps].sort((a, b) => b.end - b.start - (a.end - a.start));
  const repeating =
    firstEnd < nextStart + slack ? gaps.find(({ end }) => Math.abs(end - nextStart) <= slack) : undefined;
  // With a heading or small print on the page they do not repeat. Then only their words can vouch for a cut.
  const gap =
    repeating ?? ([...first, ...others].every(({ words }) => words.length > 0) ? widest : undefined);
  return gap ? Math.floor((gap.start + gap.end) / 2) : null;
}

/** Each pass's own part of the page, whether they are stacked, side by side or in a grid. Those that cannot be parted are left out. */
export function partPage(pixels: Pixels, area: Box, holdings: Holding[]): Map<Holding, Box> {
  if (holdings.length <= 1) return new Map(holdings.map((holding) => [holding, area]));
  for (const axis of AXES) {
    const sorted = [...holdings].sort((a, b) => barcodesOf([a])[axis.near] - barcodesOf([b])[axis.near]);
    const count = sorted.findIndex(
      (_, index) =>
        index > 0 &&
        barcodesOf(sorted.slice(0, index))[axis.far] < barcodesOf(sorted.slice(index))[axis.near],
    );
    if (count < 0) continue;
    const [first, others] = [sorted.slice(0, count), sorted.slice(count)];
    const cut = cutBetween(edgeCounts(pixels, area, axis), area, axis, first, others);
    if (cut === null) continue;
    return new Map([
      ...partPage(pixels, { ...area, [axis.far]: cut }, first),
      ...partPage(pixels, { ...area, [axis.near]: cut }, others),
    ]);
  }
  return new Map();
}
