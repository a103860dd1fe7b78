export const SEEN_AFTER_MS = 150;
/** More rows are drawn once fewer than this are left on one side of the view. */
export const ROWS_AHEAD = 15;
const MOST_BEHIND = 100;
const MOST_WHILE_FOLLOWING = 60;
const LEAST_HEIGHT = { bare: 48, withName: 80 };

export interface RowsInView {
  topKey: string;
  lowestKey: string;
  /** Whatever arrives next is certain to be in view too. */
  following?: boolean;
}

/** The part of a thread that a browser draws, by key, since older pages shift the rows. */
export interface DrawnSpan {
  firstKey?: string;
  /** Undefined while it follows the thread's end. */
  lastKey?: string;
}

/** Up to, but without, `end`. */
export interface RowRange {
  start: number;
  end: number;
}

type Rows = readonly { key: string; leads?: boolean }[];

/** The row with which those from `from`, going up or down, are sure to fill `height`. */
function fillsAt(rows: Rows, from: number, step: 1 | -1, height: number): number {
  let index = from;
  for (let left = height; rows[index + step]; index += step) {
    left -= rows[index]?.leads ? LEAST_HEIGHT.withName : LEAST_HEIGHT.bare;
    if (left <= 0) break;
  }
  return index;
}

export function openingSpan(rows: Rows, startIndex: number | undefined, height: number): DrawnSpan {
  if (startIndex === undefined) return {};
  const last = fillsAt(rows, startIndex, 1, height);
  const first = Math.min(startIndex, fillsAt(rows, last, -1, height));
  return { firstKey: rows[first]?.key, lastKey: rows[last]?.key };
}

/** After a burst, or when the span's rows have gone, it is one screenful. */
export function rangeOf(rows: Rows, { firstKey, lastKey }: DrawnSpan, height: number): RowRange {
  const indexOf = (sought?: string): number =>
    sought ? rows.findLastIndex(({ key }) => key === sought) : -1;
  const first = indexOf(firstKey);
  const furthest = lastKey && first >= 0 ? Math.min(rows.length, first + 2 * MOST_BEHIND) : rows.length;
  const end = indexOf(lastKey) + 1 || furthest;
  const screenTop = fillsAt(rows, end - 1, -1, height);
  const outrun = !lastKey && screenTop - first > MOST_WHILE_FOLLOWING;
  return { start: first < 0 || first >= end || outrun ? screenTop : first, end };
}

/** It changes in steps, so that most scrolling draws nothing. */
export function spanAround(rows: Rows, drawn: RowRange, inView: RowRange, following: boolean): DrawnSpan {
  const most = following ? 3 * ROWS_AHEAD : MOST_BEHIND;
  const margin = (now: number): number => (now < ROWS_AHEAD || now > most ? 2 * ROWS_AHEAD : now);
  const first = rows[inView.start - margin(inView.start - drawn.start)] ?? rows[0];
  const last = rows[inView.end - 1 + margin(drawn.end - inView.end)] ?? rows.at(-1);
  return { firstKey: first?.key, lastKey: following ? undefined : last?.key };
}
