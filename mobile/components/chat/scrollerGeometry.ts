import type { RowRange } from '@/lib/chat/drawnSpan';

// A browser's thread is a reversed box around one column of rows. Its `scrollTop` is 0 at the end and negative
// above it, so only what changes below a row moves that row.

const AT_THE_END = 16;
/** A row that shows no more than its padding is not in view. */
const SLIVER = 6;

export interface Place {
  row: Element;
  belowTop: number;
  aboveEnd: number;
}

const rowsIn = (box: HTMLElement): Element[] => Array.from(box.firstElementChild?.children ?? []);

export const isAtEnd = (box: HTMLElement): boolean => box.scrollTop > -AT_THE_END;

/** Counted among the drawn rows. Undefined while the screen is covered. */
export function rangeInView(box: HTMLElement): RowRange | undefined {
  const view = box.getBoundingClientRect();
  const shown = rowsIn(box).map((row) => {
    const { top, bottom } = row.getBoundingClientRect();
    return bottom > view.top + SLIVER && top < view.bottom - SLIVER;
  });
  return shown.includes(true) ? { start: shown.indexOf(true), end: shown.lastIndexOf(true) + 1 } : undefined;
}

function placeOf(box: HTMLElement, row: Element): Place {
  const [view, { bottom }] = [box.getBoundingClientRect(), row.getBoundingClientRect()];
  return { row, belowTop: bottom - view.top, aboveEnd: view.bottom - box.scrollTop - bottom };
}

export function placeAt(box: HTMLElement, index: number): Place | undefined {
  const row = rowsIn(box)[index];
  return row && placeOf(box, row);
}

export function bringToTop(box: HTMLElement, index: number): void {
  const row = rowsIn(box)[index];
  if (row) box.scrollTop += row.getBoundingClientRect().top - box.getBoundingClientRect().top;
}

/** Puts a row back where it was, if something below it has changed. */
export function returnTo(box: HTMLElement, place: Place): Place {
  if (!place.row.isConnected) return place;
  // A covered box may forget how far it was scrolled, so its return counts as a change.
  if (box.clientHeight === 0) return { ...place, aboveEnd: Infinity };
  const now = placeOf(box, place.row);
  if (Math.abs(now.aboveEnd - place.aboveEnd) < 1) return now;
  box.scrollTop += now.belowTop - place.belowTop;
  return placeOf(box, place.row);
}
